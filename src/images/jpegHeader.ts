import type { FileSystem } from '../services/DeviceServices';
import type { ByteRange } from './byteRanges';
import { ByteReader } from './ByteReader';
import {
  EXIF_IDENTIFIER,
  type Orientation,
  parseExif,
  UPRIGHT_ORIENTATION,
} from './exif';
import { decodeLatin1 } from './latin1';

/** The second byte of each marker (ITU-T T.81, table B.1). */
export const MARKERS = {
  prefix: 0xff,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApplication: 0xe0,
  exifOrXmp: 0xe1,
} as const;
export const MARKER_BYTE_COUNT = 2;

/** Baseline, extended and progressive: the frame types that PDF supports. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const COMPONENT_COUNTS = [1, 3, 4] as const;
/** The marker and the 16-bit length that precede a segment's payload. */
const SEGMENT_PREFIX_BYTE_COUNT = 4;
const IDENTIFIER_BYTE_COUNT = 12;
/** The application segments that affect how colors are decoded. */
const COLOR_IDENTIFIER_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;
const XMP_GPS_PATTERN = /Latitude|Longitude|GPSCoordinates/i;

export class InvalidJpegError extends Error {
  constructor(path: string, reason: string) {
    super(`${path} is not a valid JPEG: ${reason}`);
    this.name = 'InvalidJpegError';
  }
}

interface Frame {
  /** Pixel dimensions as stored, before `orientation` is applied. */
  readonly storedWidth: number;
  readonly storedHeight: number;
  readonly componentCount: (typeof COMPONENT_COUNTS)[number];
}

export interface JpegHeader extends Frame {
  readonly path: string;
  readonly byteSize: number;
  readonly orientation: Orientation;
  readonly hasGps: boolean;
  /** The segments before the first scan that are not metadata. */
  readonly decodingSegments: readonly ByteRange[];
  /** The offset of the first start-of-scan marker. */
  readonly scanOffset: number;
}

/**
 * Reads the segments before the first scan. Rejects with `InvalidJpegError`
 * for invalid content, and with the file system's error for a failed read.
 */
export async function readJpegHeader(
  fileSystem: FileSystem,
  path: string,
): Promise<JpegHeader> {
  const byteSize = await fileSystem.getByteSize(path);
  const reader = new ByteReader(fileSystem, path, byteSize);
  const signature = await reader.readBytes(0, MARKER_BYTE_COUNT);
  if (!isMarker(signature, MARKERS.startOfImage)) {
    throw new InvalidJpegError(path, 'no start-of-image marker');
  }

  const decodingSegments: ByteRange[] = [];
  let frame: Frame | null = null;
  let orientation: Orientation | null = null;
  let hasGps = false;
  let startOffset = MARKER_BYTE_COUNT;
  for (;;) {
    const prefix = await reader.readBytes(
      startOffset,
      SEGMENT_PREFIX_BYTE_COUNT + IDENTIFIER_BYTE_COUNT,
    );
    const [firstByte, marker] = prefix;
    if (firstByte !== MARKERS.prefix || marker === undefined) {
      throw new InvalidJpegError(path, `no marker at offset ${startOffset}`);
    }
    if (marker === MARKERS.startOfScan) {
      break;
    }
    if (marker === MARKERS.prefix) {
      // A fill byte, which may precede any marker.
      startOffset += 1;
      continue;
    }

    const payloadOffset = startOffset + SEGMENT_PREFIX_BYTE_COUNT;
    const endOffset = startOffset + MARKER_BYTE_COUNT + readUint16(prefix, 2);
    const readPayload = (): Promise<Uint8Array> =>
      reader.readBytes(payloadOffset, endOffset - payloadOffset);
    const identifier = decodeLatin1(prefix.subarray(SEGMENT_PREFIX_BYTE_COUNT));
    if (FRAME_MARKERS.includes(marker)) {
      frame = parseFrame(await readPayload());
    } else if (marker === MARKERS.exifOrXmp) {
      if (identifier.startsWith(EXIF_IDENTIFIER)) {
        const exif = parseExif(await readPayload());
        orientation ??= exif.orientation;
        hasGps ||= exif.hasGps;
      } else {
        hasGps ||= XMP_GPS_PATTERN.test(decodeLatin1(await readPayload()));
      }
    }
    if (
      marker < MARKERS.firstApplication ||
      COLOR_IDENTIFIER_PATTERN.test(identifier)
    ) {
      decodingSegments.push({ startOffset, endOffset });
    }
    startOffset = endOffset;
  }

  if (frame === null) {
    throw new InvalidJpegError(path, 'no supported frame header');
  }
  return {
    ...frame,
    path,
    byteSize,
    orientation: orientation ?? UPRIGHT_ORIENTATION,
    hasGps,
    decodingSegments,
    scanOffset: startOffset,
  };
}

/** Like `readJpegHeader`, but returns null for invalid content. */
export async function findJpegHeader(
  fileSystem: FileSystem,
  path: string,
): Promise<JpegHeader | null> {
  try {
    return await readJpegHeader(fileSystem, path);
  } catch (error) {
    if (error instanceof InvalidJpegError) {
      return null;
    }
    throw error;
  }
}

function parseFrame(payload: Uint8Array): Frame | null {
  const storedHeight = readUint16(payload, 1);
  const storedWidth = readUint16(payload, 3);
  const componentCount = COMPONENT_COUNTS.find((count) => count === payload[5]);
  return storedWidth > 0 && storedHeight > 0 && componentCount !== undefined
    ? { storedWidth, storedHeight, componentCount }
    : null;
}

export function isMarker(bytes: Uint8Array, marker: number): boolean {
  return bytes[0] === MARKERS.prefix && bytes[1] === marker;
}

/** Big-endian. A byte past the end of `bytes` counts as 0. */
export function readUint16(bytes: Uint8Array, byteOffset: number): number {
  return (bytes[byteOffset] ?? 0) * 256 + (bytes[byteOffset + 1] ?? 0);
}
