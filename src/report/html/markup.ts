import { type FittedText, getLineHeight } from '../layout/textFit';

/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly html: string;
}

export interface TextBlock {
  readonly content: Markup;
  /** The most that `content` can occupy. */
  readonly height: number;
}

type Content = Markup | string | number | false | null | readonly Content[];

function serializeContent(content: Content): string {
  if (content === null || content === false) {
    return '';
  }
  if (typeof content !== 'object') {
    return String(content).replace(
      /[&<>"']/g,
      (character) => `&#${character.charCodeAt(0)};`,
    );
  }
  return 'html' in content
    ? content.html
    : content.map(serializeContent).join('');
}

/** A template tag that escapes every value except nested `Markup`. */
export function markup(
  literals: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return {
    html: literals
      .map(
        (literal, index) => literal + serializeContent(values[index] ?? null),
      )
      .join(''),
  };
}

export function getFontStyle(fontSize: number): string {
  return `font-size:${fontSize}px;line-height:${getLineHeight(fontSize)}px`;
}

/** `bdi` gives right-to-left text its own direction, apart from the page's. */
export function createParagraph(
  { text, fontSize, isBold, height }: FittedText,
  className = '',
): TextBlock {
  const style = `${getFontStyle(fontSize)};font-weight:${isBold ? 700 : 400}`;
  return {
    content: markup`<p class="${className}" style="${style}"><bdi>${text}</bdi></p>`,
    height,
  };
}

export function stackBlocks(blocks: readonly TextBlock[]): TextBlock {
  return {
    content: markup`${blocks.map(({ content }) => content)}`,
    height: blocks.reduce((sum, { height }) => sum + height, 0),
  };
}

export function createGap(height: number): TextBlock {
  return { content: markup`<div style="height:${height}px"></div>`, height };
}
