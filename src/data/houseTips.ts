import type { Tip } from '../models/tip';

/** In walking order. */
export const HOUSE_TIPS: readonly Tip[] = [
  {
    id: 'house-room-overview',
    area: 'Walls and ceilings',
    text: 'Each room, wall to wall',
    hint: 'Take one from the doorway and one from the opposite corner. Name the room in the caption.',
  },
  {
    id: 'house-wall-damage',
    area: 'Walls and ceilings',
    text: 'Wall scuffs, holes and damage',
    hint: 'Take the whole wall, then a close-up with a coin for scale.',
  },
  {
    id: 'house-ceilings',
    area: 'Walls and ceilings',
    text: 'Ceiling stains, damp and mold',
    hint: 'Check corners, above windows and over the shower.',
  },
  {
    id: 'house-faucets',
    area: 'Faucets and plumbing',
    text: 'Faucet leaks and drips',
    hint: 'Run each one, turn it off, and look around the base.',
  },
  {
    id: 'house-pipes',
    area: 'Faucets and plumbing',
    text: 'Pipes under sinks',
    hint: 'Open the cabinet and look for stains or swollen wood.',
  },
  {
    id: 'house-bathroom-fixtures',
    area: 'Faucets and plumbing',
    text: 'Toilet, tub and shower',
    hint: 'Include chips, grout and the seal around the edge.',
  },
  {
    id: 'house-hard-floors',
    area: 'Floors and carpets',
    text: 'Floor scratches and dents',
    hint: 'Shoot low, toward a window, so that scratches catch the light.',
  },
  {
    id: 'house-carpets',
    area: 'Floors and carpets',
    text: 'Carpet wear and stains',
    hint: 'Check doorways and wherever furniture stood.',
  },
  {
    id: 'house-baseboards',
    area: 'Floors and carpets',
    text: 'Baseboards, stairs and thresholds',
    hint: 'Look for chips, gaps and loose edges.',
  },
  {
    id: 'house-oven',
    area: 'Appliances and meters',
    text: 'Oven and stovetop',
    hint: 'Open the door. Cleaning is a common charge.',
  },
  {
    id: 'house-refrigerator',
    area: 'Appliances and meters',
    text: 'Fridge and freezer',
    hint: 'Show the shelves, drawers and door seal.',
  },
  {
    id: 'house-other-appliances',
    area: 'Appliances and meters',
    text: 'Washer, dishwasher and heating',
    hint: 'Switch each on, and say in the caption if it works.',
  },
  {
    id: 'house-meters',
    area: 'Appliances and meters',
    text: 'Meter readings',
    hint: 'Make sure that the digits and the serial number are readable.',
  },
  {
    id: 'house-windows',
    area: 'Windows and doors',
    text: 'Windows open and lock',
    hint: 'Try each one. Include the glass, screens and blinds.',
  },
  {
    id: 'house-doors',
    area: 'Windows and doors',
    text: 'Doors close and lock',
    hint: 'Take both sides, with the handles and frame.',
  },
  {
    id: 'house-keys-alarms',
    area: 'Windows and doors',
    text: 'Keys and smoke alarms',
    hint: 'Lay out every key, and test each alarm.',
  },
].map((tip, index) => ({ ...tip, inspectionType: 'house', order: index + 1 }));
