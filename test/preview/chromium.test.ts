import { join } from 'node:path';
import { findChromiumPath } from '../../dev/node/chromium';
import { createChromiumPdfRenderer } from '../../dev/node/chromiumPdfRenderer';
import { setUpTemporaryDirectory } from './temporaryDirectory';

const directory = setUpTemporaryDirectory();

afterEach(() => jest.restoreAllMocks());

test('a missing Chromium produces an error that says what to install', () => {
  jest.replaceProperty(process, 'env', {
    CHROMIUM_PATH: join(directory.path, 'chromium'),
  });

  expect(findChromiumPath).toThrow(/CHROMIUM_PATH.*Install Chromium/);
});

test('a render that overlaps another one rejects', async () => {
  const renderer = createChromiumPdfRenderer(directory.path);
  const request = { html: '<p>Text</p>', widthPoints: 612, heightPoints: 792 };

  const outcomes = await Promise.allSettled([
    renderer.renderPdf(request),
    renderer.renderPdf(request),
  ]);
  await renderer.close();

  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
  ]);
});
