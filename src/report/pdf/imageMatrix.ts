import { getUprightSize, type Orientation } from '../../images/exif';
import type { JpegHeader } from '../../images/jpegHeader';
import { fitInFrame, type Rectangle } from '../layout/pageGeometry';
import type { Paper } from '../layout/paper';

export interface FramePosition {
  readonly frame: Rectangle;
  readonly paper: Paper;
  /** The rendered page in points, which can differ slightly from `paper`. */
  readonly mediaBox: {
    readonly x: number;
    readonly y: number;
    readonly width: number;
    readonly height: number;
  };
}

type Matrix = readonly [number, number, number, number, number, number];

/** Each maps PDF's unit image square onto itself, turning the photo upright. */
const MATRICES_BY_ORIENTATION: Readonly<Record<Orientation, Matrix>> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0], // Mirror left to right
  3: [-1, 0, 0, -1, 1, 1], // Rotate 180°
  4: [1, 0, 0, -1, 0, 1], // Mirror top to bottom
  5: [0, -1, -1, 0, 1, 1], // Transpose
  6: [0, -1, 1, 0, 0, 1], // Rotate 90° clockwise
  7: [0, 1, 1, 0, 0, 0], // Transverse
  8: [0, 1, -1, 0, 1, 0], // Rotate 90° counterclockwise
};

/** The operands of the `cm` operator that draws `image` upright in its frame. */
export function getImageMatrix(
  image: JpegHeader,
  { frame, paper, mediaBox }: FramePosition,
): Matrix {
  const area = fitInFrame(getUprightSize(image), frame);
  const pointsPerPixel = mediaBox.width / paper.width;
  const width = area.width * pointsPerPixel;
  const height = area.height * pointsPerPixel;
  const left = mediaBox.x + area.left * pointsPerPixel;
  // Text is laid out from the page's top edge, and PDF's y axis points up.
  const top = mediaBox.y + mediaBox.height - area.top * pointsPerPixel;
  const [a, b, c, d, e, f] = MATRICES_BY_ORIENTATION[image.orientation];
  return [
    a * width,
    b * height,
    c * width,
    d * height,
    left + e * width,
    top - height + f * height,
  ];
}
