import { createSearchMatcher } from '../../src/utils/textSearch';

test.each([
  ['another case', 'MAPLE', 'Maple Street'],
  ['part of a word', 'stre', 'Maple Street'],
  ['words in another order', 'street maple', 'Maple Street'],
  ['surrounding spaces', '  maple ', 'Maple Street'],
  ['a blank query', ' ', 'Maple Street'],
  ['a query without diacritics', 'cafe muller', 'Café Müller'],
  ['a query with diacritics', 'café', 'Cafe'],
  ['full-width digits', '301', '東京 ３０１'],
  ['Cyrillic', 'царапина', 'Царапина'],
])('matches %s', (_name, query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

test.each([
  ['text with only one of two words', 'maple road'],
  ['a pattern, which is taken literally', 'm.*e'],
])('rejects %s', (_name, query) => {
  expect(createSearchMatcher(query)('Maple Street')).toBe(false);
});
