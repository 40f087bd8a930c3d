import { decodeLatin1, encodeLatin1 } from './latin1';

export const EXIF_IDENTIFIER = 'Exif\0\0';
export const UPRIGHT_ORIENTATION = 1;

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

const ORIENTATION_TAG = 0x0112;
const GPS_DIRECTORY_TAG = 0x8825;
const TIFF_HEADER_BYTE_COUNT = 8;
const ENTRY_BYTE_COUNT = 12;
const ENTRY_VALUE_OFFSET = 8;

export interface ExifSummary {
  readonly orientation: Orientation;
  readonly hasGps: boolean;
}

export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

/** Reads an APP1 `payload`. Entries that lie outside it are ignored. */
export function parseExif(payload: Uint8Array): ExifSummary {
  const values = readFirstDirectory(payload.subarray(EXIF_IDENTIFIER.length));
  const orientation = ORIENTATIONS.find(
    (value) => value === values.get(ORIENTATION_TAG),
  );
  return {
    orientation: orientation ?? UPRIGHT_ORIENTATION,
    hasGps: values.has(GPS_DIRECTORY_TAG),
  };
}

/** Maps each tag of the TIFF structure's IFD0 to its first 16-bit value. */
function readFirstDirectory(tiff: Uint8Array): Map<number, number> {
  const values = new Map<number, number>();
  if (tiff.length < TIFF_HEADER_BYTE_COUNT) {
    return values;
  }
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = decodeLatin1(tiff.subarray(0, 2)) === 'II';
  const firstEntryOffset = view.getUint32(4, isLittleEndian) + 2;
  if (firstEntryOffset > tiff.length) {
    return values;
  }
  const entryCount = Math.min(
    view.getUint16(firstEntryOffset - 2, isLittleEndian),
    Math.floor((tiff.length - firstEntryOffset) / ENTRY_BYTE_COUNT),
  );
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = firstEntryOffset + index * ENTRY_BYTE_COUNT;
    values.set(
      view.getUint16(entryOffset, isLittleEndian),
      view.getUint16(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian),
    );
  }
  return values;
}

/** Returns a complete APP1 segment whose only tag is `orientation`. */
export function createOrientationSegment(orientation: Orientation): Uint8Array {
  return Uint8Array.from([
    ...[0xff, 0xe1, 0, 34], // APP1 marker and segment length
    ...encodeLatin1(`${EXIF_IDENTIFIER}MM`), // Big-endian
    ...[0, 42, 0, 0, 0, 8], // TIFF magic number and offset of IFD0
    ...[0, 1], // Entry count
    ...[0x01, 0x12, 0, 3, 0, 0, 0, 1], // Orientation: one SHORT
    ...[0, orientation, 0, 0],
    ...[0, 0, 0, 0], // No further IFD
  ]);
}

/** Orientations 5 to 8 exchange the two axes. */
export function getUprightSize(image: {
  readonly storedWidth: number;
  readonly storedHeight: number;
  readonly orientation: Orientation;
}): PixelSize {
  return image.orientation >= 5
    ? { width: image.storedHeight, height: image.storedWidth }
    : { width: image.storedWidth, height: image.storedHeight };
}
