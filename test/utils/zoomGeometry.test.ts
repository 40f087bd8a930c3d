import {
  clampZoom,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  scaleZoom,
} from '../../src/utils/zoomGeometry';

const VIEWPORT = { width: 400, height: 300 };
const CENTER = { x: 200, y: 150 };

describe('scaleZoom', () => {
  test('scaling around the center does not translate', () => {
    expect(scaleZoom(NO_ZOOM, 2, CENTER, VIEWPORT)).toEqual({
      scale: 2,
      x: 0,
      y: 0,
    });
  });

  test('keeps the content under the focal point in place', () => {
    const focalPoint = { x: 300, y: 50 };

    // The content at (40, -60) from its center starts under the focal point.
    const { scale, x, y } = scaleZoom(
      { scale: 2, x: 20, y: 20 },
      1.5,
      focalPoint,
      VIEWPORT,
    );

    expect({
      x: CENTER.x + x + 40 * scale,
      y: CENTER.y + y - 60 * scale,
    }).toEqual(focalPoint);
  });

  test.each([
    [0.1, 1],
    [100, MAX_ZOOM_SCALE],
  ])('a factor of %d stops at scale %d', (factor, expectedScale) => {
    expect(scaleZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(
      expectedScale,
    );
  });

  test('does not drift once the maximum scale is reached', () => {
    const zoom = { scale: MAX_ZOOM_SCALE, x: 30, y: -10 };

    expect(scaleZoom(zoom, 2, { x: 0, y: 0 }, VIEWPORT)).toEqual(zoom);
  });
});

describe('clampZoom', () => {
  test('keeps a translation that opens no gap', () => {
    const zoom = { scale: 2, x: -120, y: 90 };

    expect(clampZoom(zoom, VIEWPORT, 4 / 3)).toEqual(zoom);
  });

  test('stops at the edges of the content', () => {
    expect(clampZoom({ scale: 2, x: 999, y: -999 }, VIEWPORT, 4 / 3)).toEqual({
      scale: 2,
      x: 200,
      y: -150,
    });
  });

  test.each([
    ['portrait', 1 / 2, { x: 0, y: 150 }],
    ['panorama', 3, { x: 200, y: 0 }],
  ])(
    'centers a %s on the axis that it does not fill',
    (_name, aspectRatio, expected) => {
      expect(
        clampZoom({ scale: 2, x: 999, y: 999 }, VIEWPORT, aspectRatio),
      ).toMatchObject(expected);
    },
  );

  test('gives no translation before the viewport is measured', () => {
    expect(
      clampZoom({ scale: 2, x: 5, y: 5 }, { width: 0, height: 0 }, 1),
    ).toEqual({ scale: 2, x: 0, y: 0 });
  });
});
