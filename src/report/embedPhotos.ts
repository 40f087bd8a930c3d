import { type JpegHeader, readJpegHeader } from '../images/jpegHeader';
import {
  readImageEndOffset,
  getImageDataRanges,
} from '../images/jpegImageData';
import { MAX_CONCURRENT_RESIZE_COUNT } from '../images/ResizedCopyCache';
import type { Photo } from '../models/photo';
import type { ReportOptions } from '../models/report';
import type { CopySize } from '../models/resizedCopy';
import { resolveFileUri } from '../persistence/fileLocations';
import { rejectOnCancel, throwIfCancelled } from './cancellation';
import type { BasePdf } from './pdf/basePdf';
import {
  type EmbeddableImage,
  IncrementalPdfWriter,
} from './pdf/IncrementalPdfWriter';
import type { ReportJob } from './reportJob';
import {
  CANDIDATE_SIZES,
  canFitEmail,
  MAX_EMAIL_BYTE_SIZE,
  measurePhotos,
} from './reportSize';

interface EmbedRequest {
  readonly base: BasePdf;
  readonly changedPhotos: ReadonlySet<Photo>;
  readonly photoSize: ReportOptions['photoSize'];
  readonly outputPath: string;
}

/**
 * Writes the PDF and returns its byte size. For email, a file that outgrows the
 * limit is started again at the next copy size, so the limit is held on real
 * bytes and not on an estimate.
 */
export async function embedPhotos(
  job: ReportJob,
  request: EmbedRequest,
): Promise<number> {
  const photos = request.base.slots.map(({ photo }) => photo);
  let photoNumber = 0;
  // The count pauses, and never runs backward, while a new attempt catches up.
  const reportPhoto = (index: number): void => {
    photoNumber = Math.max(photoNumber, index + 1);
    job.onProgress({
      phase: 'embedding',
      photoNumber,
      photoCount: photos.length,
    });
  };

  const { preferredSizes, lastSize } = CANDIDATE_SIZES[request.photoSize];
  for (const size of preferredSizes) {
    if (canFitEmail(await measurePhotos(job.fileSystem, photos), size)) {
      const attempt = { size, maxByteSize: MAX_EMAIL_BYTE_SIZE, reportPhoto };
      const byteSize = await writePdf(job, request, attempt);
      if (byteSize <= MAX_EMAIL_BYTE_SIZE) {
        return byteSize;
      }
    }
  }
  const lastAttempt = { size: lastSize, maxByteSize: Infinity, reportPhoto };
  return writePdf(job, request, lastAttempt);
}

interface Attempt {
  readonly size: CopySize;
  readonly maxByteSize: number;
  reportPhoto(index: number): void;
}

/** The file is incomplete if the returned size exceeds `maxByteSize`. */
async function writePdf(
  job: ReportJob,
  { base, changedPhotos, outputPath }: EmbedRequest,
  { size, maxByteSize, reportPhoto }: Attempt,
): Promise<number> {
  const { fileSystem, resizedCopies, signal } = job;
  const copies = new Map<Photo, Promise<JpegHeader | null>>();
  const requestCopy = (photo: Photo): Promise<JpegHeader | null> => {
    const copy =
      copies.get(photo) ?? resizedCopies.getCopy(photo, size).catch(() => null);
    copies.set(photo, copy);
    return copy;
  };

  const writer = await IncrementalPdfWriter.open(fileSystem, outputPath, base);
  for (const [index, slot] of base.slots.entries()) {
    reportPhoto(index);
    throwIfCancelled(signal);
    // Requesting ahead keeps the resizer busy while this photo is written.
    base.slots
      .slice(index, index + MAX_CONCURRENT_RESIZE_COUNT + 1)
      .filter(({ photo }) => !changedPhotos.has(photo))
      .forEach(({ photo }) => requestCopy(photo));

    if (changedPhotos.has(slot.photo)) {
      await resizedCopies.withTemporaryCopy(slot.photo, size, (copy) =>
        writer.appendImage(slot, getCopyImage(copy)),
      );
    } else {
      const copy = await rejectOnCancel(requestCopy(slot.photo), signal);
      await writer.appendImage(
        slot,
        copy ? getCopyImage(copy) : await readOriginalImage(job, slot.photo),
      );
    }
    if (writer.byteSize > maxByteSize) {
      return writer.byteSize;
    }
  }
  await writer.close();
  return writer.byteSize;
}

function getCopyImage(header: JpegHeader): EmbeddableImage {
  return { header, ranges: getImageDataRanges(header, header.byteSize) };
}

/** Stands in for a copy that could not be made, so the photo is not lost. */
async function readOriginalImage(
  { fileSystem }: ReportJob,
  photo: Photo,
): Promise<EmbeddableImage> {
  const path = resolveFileUri(fileSystem, photo);
  const header = await readJpegHeader(fileSystem, path);
  const endOffset = await readImageEndOffset(fileSystem, header);
  return { header, ranges: getImageDataRanges(header, endOffset) };
}
