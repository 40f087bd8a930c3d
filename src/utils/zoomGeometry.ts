export const MAX_ZOOM_SCALE = 6;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A translation from the viewport's center, applied before the scale. */
export interface Zoom {
  readonly scale: number;
  readonly x: number;
  readonly y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Limits the translation, so that no gap opens beside zoomed content. */
export function clampZoom(
  { scale, x, y }: Zoom,
  viewport: Size,
  contentAspectRatio: number,
): Zoom {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * contentAspectRatio);
  const height = width / contentAspectRatio;
  const maxX = Math.max(0, (width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (height * scale - viewport.height) / 2);
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x)),
    y: Math.min(maxY, Math.max(-maxY, y)),
  };
}

/** Multiplies the scale, keeping the content under the focal point in place. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: { readonly x: number; readonly y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX - (focalX - zoom.x) * ratio,
    y: focalY - (focalY - zoom.y) * ratio,
  };
}
