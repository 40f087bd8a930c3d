import sharp from 'sharp';

/** The quadrants of every test photo when it is upright, in reading order. */
export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'yellow'];
export const CAMERA_MODEL = 'Test Camera X1';

const QUADRANT_COLORS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];

/** For each orientation, the upright quadrant that each stored one holds. */
const STORED_QUADRANT_INDEXES = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

/** Encodes a real JPEG. `width` and `height` are its upright dimensions. */
export function createTestJpeg({
  width = 160,
  height = 120,
  orientation = 1,
  isProgressive = false,
  colorSpace = 'srgb',
  hasGps = false,
  xmp = '',
} = {}) {
  const pixels = STORED_QUADRANT_INDEXES[orientation].flatMap(
    (index) => QUADRANT_COLORS[index],
  );
  const [storedWidth, storedHeight] =
    orientation >= 5 ? [height, width] : [width, height];
  const image = sharp(Buffer.from(pixels), {
    raw: { width: 2, height: 2, channels: 3 },
  })
    .resize(storedWidth, storedHeight, { fit: 'fill', kernel: 'nearest' })
    .toColorspace(colorSpace)
    .jpeg({ progressive: isProgressive });
  if (colorSpace === 'srgb') {
    image.withMetadata({ orientation }).withExifMerge({
      IFD0: { Model: CAMERA_MODEL },
      ...(hasGps && {
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' },
      }),
    });
  }
  return (xmp ? image.withXmp(xmp) : image).toBuffer();
}

/** Encodes noise, whose scan data is long and full of stuffed 0xFF bytes. */
export function createNoiseJpeg({ isProgressive = false } = {}) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({
    create: {
      width: 1000,
      height: 800,
      channels: 3,
      background: '#000',
      noise,
    },
  })
    .jpeg({ progressive: isProgressive, quality: 90 })
    .toBuffer();
}

/** Removes the end of the scan data and leaves the header whole. */
export function truncateJpeg(jpeg) {
  const scanOffset = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]));
  return jpeg.subarray(0, Math.floor((scanOffset + jpeg.length) / 2));
}
