import { splitGraphemes } from 'unicode-segmenter/grapheme';

/*
 * The web view cannot report its layout, so the space for text is reserved in
 * advance, from upper bounds on glyph widths in the common system fonts.
 */

/** In em. The first pattern that matches a grapheme cluster applies. */
const MAX_GLYPH_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/^[ .,:;'!|()\-/Iijlftr]$/, 0.42],
  [/^[MWmw@%]$/, 1],
  [/^[a-z0-9]$/, 0.64],
  [/^[ -~]$/, 0.84],
  // Accented Latin, Greek, Cyrillic, Chinese, Japanese and Korean.
  [/^[\u00A0-\u052F\u2E80-\uD7AF\uFF00-\uFFEF]$/, 1.1],
];
/** Emoji and all other scripts. */
const DEFAULT_GLYPH_WIDTH = 1.4;
const BOLD_WIDTH_FACTOR = 1.12;
const LINE_HEIGHT_FACTOR = 1.4;
/** Android's web view enlarges any smaller text. */
const MIN_FONT_SIZE = 8;

export interface TextStyle {
  readonly fontSize: number;
  readonly isBold?: boolean;
}

export interface FittedText extends TextStyle {
  readonly text: string;
  /** The most that the wrapped text can occupy. */
  readonly height: number;
}

/** Whole pixels, because WebKit rounds line heights and Chromium does not. */
export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_FACTOR);
}

/** Replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function getMaxGlyphWidth(grapheme: string): number {
  return (
    MAX_GLYPH_WIDTHS.find(([pattern]) => pattern.test(grapheme))?.[1] ??
    DEFAULT_GLYPH_WIDTH
  );
}

/** Wraps as `overflow-wrap: break-word` does. `lineWidth` is in em. */
function countLines(text: string, lineWidth: number): number {
  if (text.length * DEFAULT_GLYPH_WIDTH <= lineWidth) {
    return 1;
  }
  const spaceWidth = getMaxGlyphWidth(' ');
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const glyphWidths = [...splitGraphemes(word)].map(getMaxGlyphWidth);
    const wordWidth = glyphWidths.reduce((sum, width) => sum + width, 0);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    for (const glyphWidth of glyphWidths) {
      if (usedWidth + glyphWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      usedWidth += glyphWidth;
    }
    usedWidth += spaceWidth;
  }
  return lineCount;
}

/** Reduces the font size of `style` only if `maxHeight` requires it. */
export function fitText(
  rawText: string,
  style: TextStyle,
  width: number,
  maxHeight = Infinity,
): FittedText {
  const text = collapseWhitespace(rawText);
  const widthFactor = style.isBold ? BOLD_WIDTH_FACTOR : 1;
  for (let fontSize = style.fontSize; ; fontSize -= 1) {
    const lineCount = countLines(text, width / fontSize / widthFactor);
    const height = lineCount * getLineHeight(fontSize);
    if (height <= maxHeight || fontSize <= MIN_FONT_SIZE) {
      return { ...style, text, fontSize, height };
    }
  }
}
