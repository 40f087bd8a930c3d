import type { ReportOptions } from '../models/report';
import type { Timestamp } from '../models/timestamp';
import { createParentDirectory } from '../persistence/fileOperations';
import type { FileSystem } from '../services/DeviceServices';
import { BYTES_PER_MEGABYTE } from '../utils/quantityFormat';
import { rejectOnCancel, throwIfCancelled } from './cancellation';
import { embedPhotos } from './embedPhotos';
import type { ReportContent } from './html/reportContent';
import { createReportHtml } from './html/reportHtml';
import { getPaper } from './layout/paper';
import { createBasePdf } from './pdf/basePdf';
import { renderTextPdf } from './pdf/renderTextPdf';
import { previewReport } from './previewReport';
import { InsufficientSpaceError, NoReadablePhotosError } from './reportErrors';
import type { ReportJob, ReportServices } from './reportJob';
import { dropUnreadablePhotos, getPageCount, listPhotos } from './reportPages';
import type { ReportProgress, ReportSource } from './reportTypes';
import { verifyOriginals } from './verifyOriginals';

/** The PDF, the copies that it may have to make first, and estimation error. */
const REQUIRED_SPACE_FACTOR = 2.5;
const RESERVED_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;

export interface ReportRequest {
  readonly source: ReportSource;
  readonly options: ReportOptions;
  readonly showOffset: boolean;
  readonly generatedAt: Timestamp;
  /** After a rejection it can hold a partial file, which the caller deletes. */
  readonly outputPath: string;
  readonly signal: AbortSignal;
  onProgress(progress: ReportProgress): void;
}

export interface WrittenReport {
  readonly pageCount: number;
  readonly byteSize: number;
}

/** Renders the text in the system web view, then streams the photos in. */
export async function writeReport(
  services: ReportServices,
  request: ReportRequest,
): Promise<WrittenReport> {
  const { fileSystem, locale } = services;
  const { source, options, outputPath, signal, onProgress } = request;
  const job: ReportJob = { ...services, signal, onProgress };

  const preview = await previewReport(fileSystem, source, options);
  await checkFreeSpace(fileSystem, preview.estimatedByteSize);
  const { missingPhotos, changedPhotos } = await verifyOriginals(
    job,
    listPhotos(preview.pages),
  );
  const pages = dropUnreadablePhotos(
    preview.pages,
    (photo) => !missingPhotos.has(photo),
  );
  if (pages.length === 0) {
    throw new NoReadablePhotosError();
  }

  const photoCount = listPhotos(pages).length;
  onProgress({ phase: 'rendering', photoNumber: 1, photoCount });
  const content: ReportContent = {
    source,
    options,
    pages,
    changedPhotos,
    paper: getPaper(locale.getCountryCode()),
    showOffset: request.showOffset,
    generatedAt: request.generatedAt,
  };
  const { html, framesByPage } = await createReportHtml(content, signal);
  const { widthPoints, heightPoints } = content.paper;
  const renderedBytes = await renderTextPdf(
    services,
    { html, widthPoints, heightPoints },
    signal,
  );
  const base = await rejectOnCancel(
    createBasePdf(renderedBytes, content, framesByPage, signal),
    signal,
  );

  await createParentDirectory(fileSystem, outputPath);
  const byteSize = await embedPhotos(job, {
    base,
    changedPhotos,
    photoSize: options.photoSize,
    outputPath,
  });
  throwIfCancelled(signal);
  return { pageCount: getPageCount(pages), byteSize };
}

async function checkFreeSpace(
  fileSystem: FileSystem,
  estimatedByteSize: number,
): Promise<void> {
  const requiredByteCount =
    Math.ceil(estimatedByteSize * REQUIRED_SPACE_FACTOR) + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < requiredByteCount) {
    throw new InsufficientSpaceError(requiredByteCount);
  }
}
