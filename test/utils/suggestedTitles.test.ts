import {
  suggestFollowUpTitle,
  suggestTitle,
} from '../../src/utils/suggestedTitles';

/** 15 March in its own offset, and still 14 March in UTC. */
const NOW = { instant: '2027-03-14T23:30:00Z', utcOffsetMinutes: 60 };

test.each([
  ['house', 'Home 15 Mar 2027'],
  ['vehicle', 'Vehicle 15 Mar 2027'],
  ['general', 'Inspection 15 Mar 2027'],
] as const)('the title for type %s has the local date', (type, expected) => {
  expect(suggestTitle(type, NOW)).toBe(expected);
});

describe('suggestFollowUpTitle', () => {
  test.each([
    ['Maple Street', 'Follow-up: Maple Street'],
    ['Follow-up: Maple Street', 'Follow-up 2: Maple Street'],
    ['Follow-up 9: Maple Street', 'Follow-up 10: Maple Street'],
  ])('after "%s" comes "%s"', (baselineTitle, expected) => {
    expect(suggestFollowUpTitle(baselineTitle)).toBe(expected);
  });

  test('shortens a long title to 80 characters without cutting an emoji', () => {
    expect(suggestFollowUpTitle('🇳🇵'.repeat(80))).toBe(
      `Follow-up: ${'🇳🇵'.repeat(69)}`,
    );
  });
});
