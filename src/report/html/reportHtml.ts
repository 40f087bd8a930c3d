import { mapInBatches } from '../cancellation';
import { collapseWhitespace } from '../layout/textFit';
import { getPageCount, getPageNumber } from '../reportPages';
import { createCoverPage } from './coverPage';
import { type Markup, markup } from './markup';
import { createPairPage } from './pairPage';
import { createPhotoPage } from './photoPage';
import type { PhotoFrame, ReportContent } from './reportContent';
import { createStyleSheet } from './reportStyles';

export interface ReportHtml {
  /** All text of the report, and no photo. */
  readonly html: string;
  /** One entry for each page, the cover included. */
  readonly framesByPage: readonly (readonly PhotoFrame[])[];
}

export async function createReportHtml(
  content: ReportContent,
  signal: AbortSignal,
): Promise<ReportHtml> {
  const { source, pages, paper } = content;
  const title = collapseWhitespace(source.inspection.title);
  const renderPage = (pageNumber: number, body: Markup): Markup => markup`
    <section>
      ${body}
      <footer class="spread">
        <p>Times come from the device clock, read when each shot was confirmed. Made with Asfound.</p>
        <p class="unbroken">Page ${pageNumber} of ${getPageCount(pages)}</p>
      </footer>
    </section>`;

  const photoPages = await mapInBatches(
    pages,
    signal,
    ({ photo, baselinePhoto }, index) => {
      const { body, frames } = baselinePhoto
        ? createPairPage(content, baselinePhoto, photo)
        : createPhotoPage(content, photo);
      const section = renderPage(
        getPageNumber(index),
        markup`
          <header class="spread">
            <p class="running-title" dir="auto">${title}</p>
            <p class="unbroken">Photo ${index + 1} of ${pages.length}</p>
          </header>
          ${body}`,
      );
      return { section, frames };
    },
  );

  const { html } = markup`<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
    <title>${title}</title>
    <style>${createStyleSheet(paper)}</style>
  </head>
  <body>${renderPage(1, createCoverPage(content))}${photoPages.map(({ section }) => section)}</body>
</html>`;
  return {
    html,
    framesByPage: [[], ...photoPages.map(({ frames }) => frames)],
  };
}
