// Prints the PDF named by the first argument as JSON, as PDF.js reads it. It is
// a separate process because PDF.js is an ES module, which Jest cannot load.
import { readFile } from 'node:fs/promises';
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const QUADRANT_CENTERS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];

function applyMatrix([a, b, c, d, e, f], x, y) {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** `matrix` maps the unit square to points from the page's top left corner. */
function describeImage({ width, height, data }, matrix) {
  const [x0, y0] = applyMatrix(matrix, 0, 0);
  const [x1, y1] = applyMatrix(matrix, 1, 1);
  const box = {
    left: Math.min(x0, x1),
    top: Math.min(y0, y1),
    right: Math.max(x0, x1),
    bottom: Math.max(y0, y1),
  };
  const channelCount = data.length / (width * height);
  const quadrantColors = QUADRANT_CENTERS.map(([x, y]) => {
    const [u, v] = applyMatrix(
      Util.inverseTransform(matrix),
      box.left + x * (box.right - box.left),
      box.top + y * (box.bottom - box.top),
    );
    const pixelIndex =
      Math.floor((1 - v) * height) * width + Math.floor(u * width);
    const offset = pixelIndex * channelCount;
    return [...data.subarray(offset, offset + 3)];
  });
  return { ...box, pixelWidth: width, pixelHeight: height, quadrantColors };
}

async function readImages(page, pageMatrix) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  const savedMatrices = [];
  let matrix = pageMatrix;
  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.restore) {
      matrix = savedMatrices.pop();
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, operands);
    } else if (operator === OPS.paintImageXObject) {
      const image = await new Promise((resolve) =>
        page.objs.get(operands[0], resolve),
      );
      images.push(describeImage(image, matrix));
    }
  }
  return images;
}

async function readPage(page) {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const textBoxes = items
    .filter(({ str }) => str.trim() !== '')
    .map((item) => {
      const [left, baseline] = applyMatrix(
        transform,
        ...item.transform.slice(4),
      );
      return {
        text: item.str,
        fontSize: item.height,
        left,
        top: baseline - 0.8 * item.height,
        right: left + item.width,
        bottom: baseline + 0.2 * item.height,
      };
    });
  const text = items
    .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
    .join('')
    .replace(/\s+/g, ' ')
    // A glyph that two code points share can map to the compatibility one.
    .normalize('NFKC');
  const images = await readImages(page, transform);
  return { width, height, text, textBoxes, images };
}

// PDF.js repairs a damaged file and only warns about it.
const warnings = [];
console.log = (message) => warnings.push(message);

const bytes = new Uint8Array(await readFile(process.argv[2]));
const pdf = await getDocument({ data: bytes }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  pages.push(await readPage(await pdf.getPage(pageNumber)));
}
const { info } = await pdf.getMetadata();
process.stdout.write(JSON.stringify({ title: info.Title, pages, warnings }));
