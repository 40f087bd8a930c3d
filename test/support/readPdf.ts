import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SCRIPT_PATH = join(__dirname, 'printPdfContents.mjs');
const COLOR_NAMES = {
  '100': 'red',
  '010': 'green',
  '001': 'blue',
  '110': 'yellow',
};

/**
 * Reads a PDF with PDF.js, and rejects if PDF.js had to repair it. Each page
 * has `text`, `textBoxes` and `images`, in points from its top left corner.
 */
export async function readPdf(path) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [SCRIPT_PATH, path],
    { maxBuffer: Infinity },
  );
  const { title, pages, warnings } = JSON.parse(stdout);
  if (warnings.length > 0) {
    throw new Error(`PDF.js warned about ${path}: ${warnings.join('; ')}`);
  }
  return { title, pages };
}

/** The colors that a reader sees in the image's quadrants, in reading order. */
export function getQuadrantNames({ quadrantColors }) {
  return quadrantColors.map(
    (color) => COLOR_NAMES[color.map((value) => Number(value > 150)).join('')],
  );
}

export function getAspectRatio({ left, top, right, bottom }) {
  return (right - left) / (bottom - top);
}

function isOverlapping(first, second, tolerance) {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) >
      tolerance &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >
      tolerance
  );
}

/**
 * Describes each box that overlaps another or leaves the page, with the text
 * enlarged by `textScale` from the page's top left corner.
 */
export function findLayoutFaults(page, textScale = 1) {
  const boxes = [
    ...page.images.map((image) => ({ ...image, text: 'photo' })),
    ...page.textBoxes.map(({ text, left, top, right, bottom }) => ({
      text,
      left: left * textScale,
      top: top * textScale,
      right: right * textScale,
      bottom: bottom * textScale,
    })),
  ];
  return boxes.flatMap((box, index) => [
    ...(box.left < 0 || box.right > page.width || box.bottom > page.height
      ? [`"${box.text}" leaves the page`]
      : []),
    ...boxes
      .slice(index + 1)
      // Kerning lets the boxes of neighboring glyphs overlap slightly.
      .filter((other) =>
        isOverlapping(box, other, box.text === 'photo' ? 0 : 2),
      )
      .map((other) => `"${box.text}" overlaps "${other.text}"`),
  ]);
}
