const COMBINING_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITIC_PATTERN, '')
    .toLowerCase();
}

/** Matches text with every word of `query`, ignoring case and diacritics. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/);
  return (text) => {
    const foldedText = foldText(text);
    return words.every((word) => foldedText.includes(word));
  };
}
