/** The resized copies of an original: long edge in pixels and JPEG quality. */
export const COPY_SIZES = {
  thumbnail: { longEdgePixels: 400, quality: 0.7 },
  small: { longEdgePixels: 1024, quality: 0.65 },
  medium: { longEdgePixels: 1280, quality: 0.7 },
  standard: { longEdgePixels: 1600, quality: 0.7 },
  high: { longEdgePixels: 2560, quality: 0.8 },
} as const;

export type CopySize = (typeof COPY_SIZES)[keyof typeof COPY_SIZES];
