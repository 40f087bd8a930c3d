import { getTips } from '../../../data/tipCatalog';
import type { Diagram } from './diagramTypes';
import { createCirclePath, createRectanglePath } from './shapePaths';

function getAreaTipIds(area: string): string[] {
  return getTips('house')
    .filter((tip) => tip.area === area)
    .map(({ id }) => id);
}

/** A cutaway of a house, with one marker for each of the five areas. */
export const HOUSE_DIAGRAM: Diagram = {
  shapes: [
    { path: 'M252 38V18h16v26z' },
    {
      tipId: 'house-ceilings',
      path: 'M44 58L180 10L316 58Z',
      fill: 'muted',
      stroke: 'heavy',
    },
    {
      tipId: 'house-room-overview',
      path: 'M56 58h248v76H56z',
      stroke: 'heavy',
    },
    { tipId: 'house-baseboards', path: 'M56 128h248v6H56z', stroke: 'light' },
    {
      tipId: 'house-doors',
      path: createRectanglePath(65, 76, 27, 58),
      fill: 'muted',
    },
    { path: createCirclePath(86, 107, 1), fill: 'none' },
    {
      tipId: 'house-windows',
      path: createRectanglePath(100, 76, 32, 30),
      fill: 'muted',
    },
    { path: 'M116 76v30M100 91h32', fill: 'none', stroke: 'light' },
    { tipId: 'house-keys-alarms', path: 'M92 58h14v3q-7 5-14 0z' },
    { tipId: 'house-wall-damage', path: createRectanglePath(203, 70, 22, 17) },
    { path: 'M207 83l5-6 4 4 5-6', fill: 'none', stroke: 'light' },
    {
      tipId: 'house-pipes',
      path: 'M153 113v9q0 5 5 5h12v-5h-12v-9z',
      stroke: 'light',
    },
    {
      tipId: 'house-faucets',
      path: 'M140 103h32q0 11-10 11h-12q-10 0-10-11z',
      fill: 'muted',
    },
    { path: 'M150 103v-8q0-5 5-5t5 5', fill: 'none' },
    {
      tipId: 'house-bathroom-fixtures',
      path: 'M178 104h8v14h15q0 9-7 10v6h-13v-6q-3-3-3-10z',
      fill: 'muted',
    },
    {
      tipId: 'house-other-appliances',
      path: createRectanglePath(208, 104, 27, 30),
      fill: 'muted',
    },
    { path: createCirclePath(221.5, 121, 7.5), fill: 'none', stroke: 'light' },
    {
      tipId: 'house-oven',
      path: createRectanglePath(239, 104, 27, 30),
      fill: 'muted',
    },
    {
      path: `${createRectanglePath(244, 115, 17, 13)}M244 109.5h3m4 0h3m4 0h3`,
      fill: 'none',
      stroke: 'light',
    },
    {
      tipId: 'house-refrigerator',
      path: createRectanglePath(270, 74, 27, 60, 3),
      fill: 'muted',
    },
    { path: 'M270 94h27M275 82v6M275 100v10', fill: 'none', stroke: 'light' },
    {
      tipId: 'house-meters',
      path: createRectanglePath(245, 72, 15, 15, 3),
      fill: 'muted',
    },
    { path: 'M249 81q3.5-6 7 0M252.5 82l2-5', fill: 'none', stroke: 'light' },
    { tipId: 'house-carpets', path: 'M50 134h86v9H50z', fill: 'muted' },
    { tipId: 'house-hard-floors', path: 'M136 134h174v9H136z', fill: 'muted' },
    {
      path: 'M165 134v9m29-9v9m29-9v9m29-9v9m29-9v9',
      fill: 'none',
      stroke: 'light',
    },
  ],
  markers: [
    {
      tipIds: getAreaTipIds('Walls and ceilings'),
      icon: 'color-fill-outline',
      x: 180,
      y: 38,
    },
    {
      tipIds: getAreaTipIds('Faucets and plumbing'),
      icon: 'water-outline',
      x: 156,
      y: 162,
      target: [156, 124],
    },
    {
      tipIds: getAreaTipIds('Floors and carpets'),
      icon: 'footsteps-outline',
      x: 238,
      y: 162,
      target: [238, 139],
    },
    {
      tipIds: getAreaTipIds('Appliances and meters'),
      icon: 'flash-outline',
      x: 334,
      y: 104,
      target: [288, 104],
    },
    {
      tipIds: getAreaTipIds('Windows and doors'),
      icon: 'key-outline',
      x: 26,
      y: 104,
      target: [74, 104],
    },
  ],
};
