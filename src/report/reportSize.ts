import { getCopyScale } from '../images/copyScale';
import type { Photo } from '../models/photo';
import type { ReportOptions } from '../models/report';
import { COPY_SIZES, type CopySize } from '../models/resizedCopy';
import { getCopyLocation, resolveLocation } from '../persistence/fileLocations';
import type { FileSystem } from '../services/DeviceServices';
import { BYTES_PER_MEGABYTE } from '../utils/quantityFormat';
import { readByteSizes } from './readByteSizes';

/** Encoded for email, 14 MB becomes 19.2 MB and passes a 20 MB limit. */
export const MAX_EMAIL_BYTE_SIZE = 14 * BYTES_PER_MEGABYTE;

/** The larger sizes are tried first. The last is used whatever it yields. */
export const CANDIDATE_SIZES = {
  email: {
    preferredSizes: [COPY_SIZES.standard, COPY_SIZES.medium],
    lastSize: COPY_SIZES.small,
  },
  high: { preferredSizes: [], lastSize: COPY_SIZES.high },
} as const satisfies Record<ReportOptions['photoSize'], unknown>;

// The next four values are fitted to photos of rooms, vehicles and parcels.
const TYPICAL_BYTES_PER_PIXEL = 0.13;
const PIXEL_COUNT_EXPONENT = 0.8;
const QUALITY_EXPONENT = 1.5;
const TEXT_BYTE_COUNT = { perDocument: 60_000, perPhoto: 2_500 };

export interface MeasuredPhoto {
  readonly photo: Photo;
  /** The size of the cached 1600 px copy, or 0 if there is none. */
  readonly standardByteSize: number;
}

export async function measurePhotos(
  fileSystem: FileSystem,
  photos: readonly Photo[],
): Promise<MeasuredPhoto[]> {
  const byteSizes = await readByteSizes(
    fileSystem,
    photos.map((photo) =>
      resolveLocation(fileSystem, getCopyLocation(photo, COPY_SIZES.standard)),
    ),
  );
  return photos.map((photo, index) => ({
    photo,
    standardByteSize: byteSizes[index] ?? 0,
  }));
}

function countCopyPixels(photo: Photo, size: CopySize): number {
  return photo.width * photo.height * getCopyScale(photo, size) ** 2;
}

function hasStandardCopy({ standardByteSize }: MeasuredPhoto): boolean {
  return standardByteSize > 0;
}

function getMeanBytesPerPixel(photos: readonly MeasuredPhoto[]): number {
  let byteCount = 0;
  let pixelCount = 0;
  for (const { photo, standardByteSize } of photos.filter(hasStandardCopy)) {
    byteCount += standardByteSize;
    pixelCount += countCopyPixels(photo, COPY_SIZES.standard);
  }
  return pixelCount > 0 ? byteCount / pixelCount : TYPICAL_BYTES_PER_PIXEL;
}

/** A photo without a 1600 px copy is assumed to compress like the others. */
function estimateByteSize(
  photos: readonly MeasuredPhoto[],
  size: CopySize,
): number {
  const bytesPerPixel = getMeanBytesPerPixel(photos);
  const qualityFactor =
    (size.quality / COPY_SIZES.standard.quality) ** QUALITY_EXPONENT;
  let byteSize = TEXT_BYTE_COUNT.perDocument;
  for (const { photo, standardByteSize } of photos) {
    const standardPixelCount = countCopyPixels(photo, COPY_SIZES.standard);
    const pixelFactor =
      (countCopyPixels(photo, size) / standardPixelCount) **
      PIXEL_COUNT_EXPONENT;
    byteSize +=
      TEXT_BYTE_COUNT.perPhoto +
      (standardByteSize || standardPixelCount * bytesPerPixel) *
        pixelFactor *
        qualityFactor;
  }
  return Math.round(byteSize);
}

/** The expected size of the PDF at the copy size that it is likely to get. */
export function estimateReportByteSize(
  photos: readonly MeasuredPhoto[],
  photoSize: ReportOptions['photoSize'],
): number {
  const { preferredSizes, lastSize } = CANDIDATE_SIZES[photoSize];
  return (
    preferredSizes
      .map((size) => estimateByteSize(photos, size))
      .find((byteSize) => byteSize <= MAX_EMAIL_BYTE_SIZE) ??
    estimateByteSize(photos, lastSize)
  );
}

/** The allowance for an estimate that is too high. */
const MIN_SHARE_OF_ESTIMATE = 0.8;

/** False only if the existing 1600 px copies alone rule `size` out. */
export function canFitEmail(
  photos: readonly MeasuredPhoto[],
  size: CopySize,
): boolean {
  const byteSize = estimateByteSize(photos.filter(hasStandardCopy), size);
  return byteSize * MIN_SHARE_OF_ESTIMATE <= MAX_EMAIL_BYTE_SIZE;
}
