import {
  createOrientationSegment,
  type Orientation,
} from '../../src/images/exif';

export interface JpegOptions {
  /** Pixel dimensions as stored, before `orientation` is applied. */
  readonly width?: number;
  readonly height?: number;
  readonly orientation?: Orientation;
  readonly hasGps?: boolean;
}

/** The position that a JPEG created with `hasGps` carries as text. */
export const GPS_POSITION = '52.5200N,13.4050E';

const START_OF_IMAGE = Buffer.from('ffd8', 'hex');
const END_OF_IMAGE = Buffer.from('ffd9', 'hex');
const FRAME_PREFIX = Buffer.from('ffc0000b08', 'hex');
const BLOCK_EDGE_PIXELS = 8;
/** Each block takes 2 bits: a zero DC difference and an end of block. */
const BLOCKS_PER_BYTE = 4;

/** Creates a uniformly gray JPEG. Each `serialNumber` gives different bytes. */
export function createJpeg(
  serialNumber: number,
  {
    width = 64,
    height = 48,
    orientation = 1,
    hasGps = false,
  }: JpegOptions = {},
): Buffer {
  // Every coefficient is zero, so the table's values cannot affect the pixels.
  const quantizationTable = Buffer.from(`\0${serialNumber}`.padEnd(65, '.'));
  return Buffer.concat([
    START_OF_IMAGE,
    hasGps
      ? createGpsSegment(orientation)
      : createOrientationSegment(orientation),
    createSegment(0xdb, quantizationTable),
    createFrame(width, height),
  ]);
}

/** Keeps the metadata of `source`, which must come from `createJpeg`. */
export function resizeJpeg(
  source: Buffer,
  width: number,
  height: number,
): Buffer {
  const frameOffset = source.indexOf(FRAME_PREFIX);
  if (frameOffset === -1) {
    throw new Error('source has no grayscale baseline frame header');
  }
  return Buffer.concat([
    source.subarray(0, frameOffset),
    createFrame(width, height),
  ]);
}

function createSegment(marker: number, payload: Buffer): Buffer {
  const prefix = Buffer.from([0xff, marker, 0, 0]);
  prefix.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([prefix, payload]);
}

function createGpsSegment(orientation: number): Buffer {
  const tiff = [
    '4d4d002a00000008', // Big-endian header and offset of IFD0
    '0002', // Entry count
    `011200030000000100${orientation.toString().padStart(2, '0')}0000`,
    '882500040000000100000026', // Offset of the GPS directory
    '00000000', // No further IFD
    '0001', // GPS entry count
    '001b00070000001100000038', // GPSProcessingMethod: 17 bytes of text
    '00000000',
  ].join('');
  return createSegment(
    0xe1,
    Buffer.concat([
      Buffer.from('Exif\0\0'),
      Buffer.from(tiff, 'hex'),
      Buffer.from(GPS_POSITION),
    ]),
  );
}

/** The frame header and everything that follows it. */
function createFrame(width: number, height: number): Buffer {
  const frameHeader = Buffer.from('080000000001011100', 'hex');
  frameHeader.writeUInt16BE(height, 1);
  frameHeader.writeUInt16BE(width, 3);
  // One code of 1 bit, for the symbol 0.
  const huffmanTable = '01'.padEnd(34, '0');
  const blockCount =
    Math.ceil(width / BLOCK_EDGE_PIXELS) *
    Math.ceil(height / BLOCK_EDGE_PIXELS);
  return Buffer.concat([
    createSegment(0xc0, frameHeader),
    createSegment(0xc4, Buffer.from(`00${huffmanTable}`, 'hex')),
    createSegment(0xc4, Buffer.from(`10${huffmanTable}`, 'hex')),
    createSegment(0xda, Buffer.from('010100003f00', 'hex')),
    Buffer.alloc(Math.ceil(blockCount / BLOCKS_PER_BYTE)),
    END_OF_IMAGE,
  ]);
}
