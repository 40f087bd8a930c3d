import {
  suggestFollowUpTitle,
  suggestTitle,
} from '../../src/utils/suggestedTitles';

/** 15 March in its own offset, and still 14 March in UTC. */
const NOW = { instant: '2027-03-14T23:30:00Z', utcOffsetMinutes: 60 };
const SUFFIX = ', follow-up 15 Mar 2027';

test.each([
  ['house', 'Home 15 Mar 2027'],
  ['vehicle', 'Vehicle 15 Mar 2027'],
  ['general', 'Inspection 15 Mar 2027'],
] as const)('the title for type %s has the local date', (type, expected) => {
  expect(suggestTitle(type, NOW)).toBe(expected);
});

describe('suggestFollowUpTitle', () => {
  test('appends the date to the earlier title', () => {
    expect(suggestFollowUpTitle('Maple Street', NOW)).toBe(
      `Maple Street${SUFFIX}`,
    );
  });

  test('replaces the suffix of an earlier follow-up', () => {
    expect(
      suggestFollowUpTitle('Maple Street, follow-up 2 Jan 2026', NOW),
    ).toBe(`Maple Street${SUFFIX}`);
  });

  test('shortens a long title to 80 characters without cutting an emoji', () => {
    expect(suggestFollowUpTitle('🇳🇵'.repeat(80), NOW)).toBe(
      '🇳🇵'.repeat(80 - SUFFIX.length) + SUFFIX,
    );
  });

  test('leaves no space before the comma of a shortened title', () => {
    const subject = 'x'.repeat(79 - SUFFIX.length);

    expect(suggestFollowUpTitle(`${subject} tail`, NOW)).toBe(subject + SUFFIX);
  });
});
