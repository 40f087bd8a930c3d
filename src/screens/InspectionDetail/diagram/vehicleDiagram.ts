import type { Diagram } from './diagramTypes';
import { createCirclePath, createRectanglePath } from './shapePaths';

const BODY_PATH =
  'M84 50H250C286 50 304 66 304 90S286 130 250 130H84C65 130 56 116 56 90S65 50 84 50Z';

function createWheelPairPath(y: number): string {
  return (
    createRectanglePath(88, y, 34, 12, 4) +
    createRectanglePath(236, y, 34, 12, 4)
  );
}

/** A car from above, facing right, so its left side is at the top. */
export const VEHICLE_DIAGRAM: Diagram = {
  shapes: [
    {
      tipId: 'vehicle-left-wheels',
      path: createWheelPairPath(42),
      fill: 'muted',
    },
    {
      tipId: 'vehicle-right-wheels',
      path: createWheelPairPath(126),
      fill: 'muted',
    },
    {
      tipId: 'vehicle-windows-lights',
      path: 'M216 51l-6-11q5-2 8 1l6 10zM216 129l-6 11q5 2 8-1l6-10z',
      fill: 'muted',
    },
    { path: BODY_PATH, stroke: 'none' },
    {
      tipId: 'vehicle-front',
      path: 'M238 60Q248 90 238 120L250 130C286 130 304 114 304 90S286 50 250 50Z',
      stroke: 'none',
    },
    {
      tipId: 'vehicle-rear',
      path: 'M84 50C65 50 56 64 56 90S65 130 84 130L92 120Q84 90 92 60Z',
      stroke: 'none',
    },
    {
      tipId: 'vehicle-left-side',
      path: 'M84 50H250L238 60H92Z',
      stroke: 'none',
    },
    {
      tipId: 'vehicle-right-side',
      path: 'M84 130H250L238 120H92Z',
      stroke: 'none',
    },
    { path: BODY_PATH, fill: 'none', stroke: 'heavy' },
    {
      path: 'M250 70q22 2 38 10M250 110q22-2 38-10',
      fill: 'none',
      stroke: 'light',
    },
    {
      path: 'M278 60q12 5 18 15M278 120q12-5 18-15',
      fill: 'none',
      stroke: 'heavy',
    },
    {
      tipId: 'vehicle-windshield',
      path: 'M208 68L230 63Q239 90 230 117L208 112Q213 90 208 68Z',
      fill: 'muted',
    },
    {
      tipId: 'vehicle-windows-lights',
      path: 'M97 64L114 68Q110 90 114 112L97 116Q91 90 97 64Z',
      fill: 'muted',
    },
    {
      tipId: 'vehicle-trunk',
      path: createCirclePath(73, 90, 9),
      stroke: 'light',
    },
    { path: createCirclePath(73, 90, 3), fill: 'none', stroke: 'light' },
    {
      tipId: 'vehicle-back-seats',
      path: createRectanglePath(122, 67, 26, 46, 6),
      stroke: 'light',
    },
    {
      tipId: 'vehicle-front-seats',
      path:
        createRectanglePath(156, 67, 26, 20, 6) +
        createRectanglePath(156, 93, 26, 20, 6),
      stroke: 'light',
    },
    { path: 'M129 70v40M163 70v14M163 96v14', fill: 'none', stroke: 'light' },
    {
      tipId: 'vehicle-odometer',
      path: 'M193 68h10q5 22 0 44h-10q4-22 0-44z',
      stroke: 'light',
    },
    { path: 'M189 70q-3 7 0 14', fill: 'none' },
  ],
  markers: [
    { tipIds: ['vehicle-front'], x: 333, y: 90, target: [304, 90] },
    { tipIds: ['vehicle-left-side'], x: 162, y: 22, target: [162, 55] },
    { tipIds: ['vehicle-rear'], x: 27, y: 90, target: [56, 90] },
    { tipIds: ['vehicle-right-side'], x: 162, y: 158, target: [162, 125] },
    { tipIds: ['vehicle-left-wheels'], x: 105, y: 22, target: [105, 47] },
    { tipIds: ['vehicle-right-wheels'], x: 105, y: 158, target: [105, 133] },
    { tipIds: ['vehicle-windshield'], x: 276, y: 22, target: [223, 78] },
    { tipIds: ['vehicle-front-seats'], x: 219, y: 158, target: [173, 103] },
    { tipIds: ['vehicle-odometer'], x: 219, y: 22, target: [199, 76] },
  ],
};
