import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { darkPalette, lightPalette } from '../../src/theme/palettes';

const MARK_PATH = path.join(__dirname, 'mark.svg');

const STYLESHEETS = {
  light: `.corners { stroke: ${lightPalette.text} }`,
  dark: `.corners { stroke: ${darkPalette.text} }`,
  monochrome: '.hands { display: none }',
};

export interface MarkOptions {
  readonly variant: keyof typeof STYLESHEETS;
  /** The edge of the square image. */
  readonly canvasPixels: number;
  /** The mark's edge as a fraction of `canvasPixels`. */
  readonly markRatio: number;
}

/** Centers the mark on a transparent square. */
export async function renderMark({
  variant,
  canvasPixels,
  markRatio,
}: MarkOptions): Promise<Sharp> {
  const marginPixels = Math.round((canvasPixels * (1 - markRatio)) / 2);
  const png = await sharp(MARK_PATH, {
    svg: { stylesheet: STYLESHEETS[variant] },
  })
    .resize(canvasPixels - 2 * marginPixels)
    .extend({
      top: marginPixels,
      right: marginPixels,
      bottom: marginPixels,
      left: marginPixels,
      background: 'transparent',
    })
    .png()
    .toBuffer();
  return sharp(png);
}
