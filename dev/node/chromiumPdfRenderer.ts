import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import type {
  PdfRenderer,
  RenderRequest,
} from '../../src/services/DeviceServices';
import { launchChromium } from './chromium';

const POINTS_PER_INCH = 72;

export interface ChromiumPdfRenderer extends PdfRenderer {
  /** Closes the browser. A later render launches a new one. */
  close(): Promise<void>;
}

async function printHtml(
  browser: Browser,
  { html, widthPoints, heightPoints }: RenderRequest,
): Promise<Buffer> {
  const page = await browser.newPage({ offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPoints / POINTS_PER_INCH}in`,
      height: `${heightPoints / POINTS_PER_INCH}in`,
      margin: { top: 0, right: 0, bottom: 0, left: 0 },
      // iOS omits CSS backgrounds.
      printBackground: false,
    });
  } finally {
    await page.close();
  }
}

/**
 * Creates a renderer that launches Chromium on its first render and reuses
 * it. As on Android, a render that overlaps another one rejects.
 */
export function createChromiumPdfRenderer(
  temporaryDirectory: string,
): ChromiumPdfRenderer {
  let browser: Browser | undefined;
  let isRendering = false;

  return {
    async renderPdf(request) {
      if (isRendering) {
        throw new Error('renderPdf was called during another render');
      }
      isRendering = true;
      try {
        browser ??= await launchChromium();
        const outputPath = join(temporaryDirectory, `${randomUUID()}.pdf`);
        await writeFile(outputPath, await printHtml(browser, request));
        return outputPath;
      } finally {
        isRendering = false;
      }
    },

    async close() {
      await browser?.close();
      browser = undefined;
    },
  };
}
