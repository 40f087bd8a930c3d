import { ParseSpeeds, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import type { Photo } from '../../models/photo';
import { mapInBatches } from '../cancellation';
import type { PhotoFrame, ReportContent } from '../html/reportContent';
import type { ReportHtml } from '../html/reportHtml';
import type { Paper } from '../layout/paper';
import { collapseWhitespace } from '../layout/textFit';
import type { FramePosition } from './imageMatrix';

/** The objects that a page refers to and that the photo has yet to fill. */
export interface PhotoSlot {
  readonly photo: Photo;
  readonly position: FramePosition;
  readonly imageName: string;
  readonly imageObjectNumber: number;
  readonly contentObjectNumber: number;
}

/** The report's text, ready for its photos to be appended at any size. */
export interface BasePdf {
  readonly bytes: Uint8Array;
  readonly slots: readonly PhotoSlot[];
  /** The entries that the trailer of an incremental update must repeat. */
  readonly trailerEntries: string;
}

export async function createBasePdf(
  renderedBytes: Uint8Array,
  { source, paper, generatedAt }: ReportContent,
  framesByPage: ReportHtml['framesByPage'],
  signal: AbortSignal,
): Promise<BasePdf> {
  const pdf = await PDFDocument.load(renderedBytes, {
    parseSpeed: ParseSpeeds.Slow,
    updateMetadata: false,
  });
  if (pdf.getPageCount() !== framesByPage.length) {
    throw new Error(
      `The renderer made ${pdf.getPageCount()} pages, expected ${framesByPage.length}`,
    );
  }

  pdf.setTitle(collapseWhitespace(source.inspection.title), {
    showInWindowTitleBar: true,
  });
  pdf.setCreator('Asfound');
  pdf.setCreationDate(new Date(generatedAt.instant));
  pdf.setModificationDate(new Date(generatedAt.instant));
  const slotsByPage = await mapInBatches(
    framesByPage,
    signal,
    (frames, pageIndex) =>
      frames.map((frame) => reserveSlot(pdf.getPage(pageIndex), paper, frame)),
  );

  // The update has a cross-reference table, so the base must have one too.
  const bytes = await pdf.save({ useObjectStreams: false });
  const { Root, Info, ID } = pdf.context.trailerInfo;
  const trailerEntries = Object.entries({
    Size: pdf.context.largestObjectNumber + 1,
    Root,
    Info,
    ID,
  })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `/${key} ${String(value)}`)
    .join(' ');
  return { bytes, slots: slotsByPage.flat(), trailerEntries };
}

/** pdf-lib wraps the page's own content in `q` and `Q`, resetting its state. */
function reserveSlot(
  page: PDFPage,
  paper: Paper,
  { photo, frame }: PhotoFrame,
): PhotoSlot {
  const contentReference = page.doc.context.nextRef();
  const imageReference = page.doc.context.nextRef();
  const imageName = page.node.newXObject('Photo', imageReference);
  page.node.addContentStream(contentReference);
  return {
    photo,
    position: { frame, paper, mediaBox: page.getMediaBox() },
    imageName: imageName.asString(),
    imageObjectNumber: imageReference.objectNumber,
    contentObjectNumber: contentReference.objectNumber,
  };
}
