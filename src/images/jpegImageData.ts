import type { FileSystem } from '../services/DeviceServices';
import { type ByteRange, mergeAdjacentRanges } from './byteRanges';
import { ByteReader } from './ByteReader';
import {
  InvalidJpegError,
  isMarker,
  type JpegHeader,
  MARKER_BYTE_COUNT,
  MARKERS,
  readUint16,
} from './jpegHeader';

export const START_OF_IMAGE = Uint8Array.of(
  MARKERS.prefix,
  MARKERS.startOfImage,
);

const FIRST_RESTART_MARKER = 0xd0;
const LAST_RESTART_MARKER = 0xd7;
const SEARCH_CHUNK_BYTE_COUNT = 256 * 1024;

/**
 * The bytes that follow `START_OF_IMAGE` in a version of the file without
 * metadata. `endOffset` is the offset after the end-of-image marker.
 */
export function getImageDataRanges(
  { decodingSegments, scanOffset }: JpegHeader,
  endOffset: number,
): ByteRange[] {
  return mergeAdjacentRanges([
    ...decodingSegments,
    { startOffset: scanOffset, endOffset },
  ]);
}

/** False for a truncated file, and for one that has a trailer. */
export async function endsWithEndOfImage(
  fileSystem: FileSystem,
  { path, byteSize }: JpegHeader,
): Promise<boolean> {
  const lastBytes = await new ByteReader(fileSystem, path, byteSize).readBytes(
    byteSize - MARKER_BYTE_COUNT,
    MARKER_BYTE_COUNT,
  );
  return isMarker(lastBytes, MARKERS.endOfImage);
}

/**
 * Returns the offset after the first image's end-of-image marker, and rejects
 * if there is none. Cameras append depth maps and video after it, with metadata
 * of their own. This decodes all scan data from base64, so it is slow.
 */
export async function readImageEndOffset(
  fileSystem: FileSystem,
  { path, byteSize, scanOffset }: JpegHeader,
): Promise<number> {
  const reader = new ByteReader(fileSystem, path, byteSize);
  let chunkOffset = scanOffset;
  while (chunkOffset < byteSize) {
    // The 3 extra bytes complete a marker and length that start in this chunk.
    const bytes = await reader.readBytes(
      chunkOffset,
      SEARCH_CHUNK_BYTE_COUNT + 3,
    );
    let nextIndex = 0;
    let index = bytes.indexOf(MARKERS.prefix);
    while (index !== -1 && index < SEARCH_CHUNK_BYTE_COUNT) {
      const marker = bytes[index + 1] ?? 0;
      if (marker === MARKERS.endOfImage) {
        return chunkOffset + index + MARKER_BYTE_COUNT;
      }
      nextIndex = startsSegment(marker)
        ? index + MARKER_BYTE_COUNT + readUint16(bytes, index + 2)
        : index + 1;
      index = bytes.indexOf(MARKERS.prefix, nextIndex);
    }
    chunkOffset += Math.max(nextIndex, SEARCH_CHUNK_BYTE_COUNT);
  }
  throw new InvalidJpegError(path, 'no end-of-image marker');
}

/** In scan data, 0xFF also precedes a stuffed 0, a fill byte or a restart. */
function startsSegment(marker: number): boolean {
  const isRestart =
    marker >= FIRST_RESTART_MARKER && marker <= LAST_RESTART_MARKER;
  return marker !== 0 && marker !== MARKERS.prefix && !isRestart;
}
