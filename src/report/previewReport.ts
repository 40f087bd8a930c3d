import type { ReportOptions } from '../models/report';
import { resolveFileUri } from '../persistence/fileLocations';
import type { FileSystem } from '../services/DeviceServices';
import { readByteSizes } from './readByteSizes';
import {
  countSkippedPhotos,
  dropUnreadablePhotos,
  listPhotos,
  planPages,
} from './reportPages';
import {
  estimateReportByteSize,
  MAX_EMAIL_BYTE_SIZE,
  measurePhotos,
} from './reportSize';
import type { ReportPreview, ReportSource } from './reportTypes';

/**
 * Predicts a report from directory listings alone. It opens no file, so a
 * non-empty original that is not a JPEG is found only by `writeReport`.
 */
export async function previewReport(
  fileSystem: FileSystem,
  source: ReportSource,
  options: ReportOptions,
): Promise<ReportPreview> {
  const plannedPages = planPages(source, options);
  const photos = listPhotos(plannedPages);
  const byteSizes = await readByteSizes(
    fileSystem,
    photos.map((photo) => resolveFileUri(fileSystem, photo)),
  );
  const presentPhotos = new Set(photos.filter((_, index) => byteSizes[index]));
  const pages = dropUnreadablePhotos(plannedPages, (photo) =>
    presentPhotos.has(photo),
  );
  const estimatedByteSize = estimateReportByteSize(
    await measurePhotos(fileSystem, listPhotos(pages)),
    options.photoSize,
  );
  return {
    pages,
    skippedPhotoCount: countSkippedPhotos(source, pages),
    estimatedByteSize,
    isTooLargeForEmail:
      options.photoSize === 'email' && estimatedByteSize > MAX_EMAIL_BYTE_SIZE,
  };
}
