import type { Tip } from '../models/tip';

/** In walking order. */
export const VEHICLE_TIPS: readonly Tip[] = [
  {
    id: 'vehicle-front',
    area: 'Exterior',
    text: 'Front and hood',
    hint: 'Stand back so both corners and the plate fit.',
  },
  {
    id: 'vehicle-left-side',
    area: 'Exterior',
    text: 'Left side',
    hint: 'Get the whole side in, down to the sills. Crouch and look along it for dents.',
  },
  {
    id: 'vehicle-rear',
    area: 'Exterior',
    text: 'Rear and trunk lid',
    hint: 'Stand back so the bumper and plate fit.',
  },
  {
    id: 'vehicle-right-side',
    area: 'Exterior',
    text: 'Right side',
    hint: 'Get the whole side in, down to the sills. Check the roof on your way.',
  },
  {
    id: 'vehicle-paint-damage',
    area: 'Exterior',
    text: 'Scratches, dents and paint chips',
    hint: 'Take the whole panel, then a close-up with a coin for scale. Rain hides marks, so wipe first.',
  },
  {
    id: 'vehicle-left-wheels',
    area: 'Tires and wheels',
    text: 'Left wheels and rims',
    hint: 'Take each wheel straight on. Look for curb scrapes and sidewall cuts.',
  },
  {
    id: 'vehicle-right-wheels',
    area: 'Tires and wheels',
    text: 'Right wheels and rims',
    hint: 'Take each wheel straight on. This side often meets the curb.',
  },
  {
    id: 'vehicle-tire-tread',
    area: 'Tires and wheels',
    text: 'Tire tread',
    hint: 'Stand a coin in the groove of the most worn tire.',
  },
  {
    id: 'vehicle-windshield',
    area: 'Windshield and glass',
    text: 'Windshield chips and cracks',
    hint: 'Chips show best from inside, against the sky.',
  },
  {
    id: 'vehicle-windows-lights',
    area: 'Windshield and glass',
    text: 'Windows, lights and mirrors',
    hint: 'Look for cracks, scuffed mirror covers and fogged lights.',
  },
  {
    id: 'vehicle-front-seats',
    area: 'Interior',
    text: 'Front seat wear and stains',
    hint: 'Open the door wide and include the floor mats.',
  },
  {
    id: 'vehicle-back-seats',
    area: 'Interior',
    text: 'Back seats and ceiling',
    hint: 'Look for stains, tears and burn marks.',
  },
  {
    id: 'vehicle-trunk',
    area: 'Interior',
    text: 'Trunk and spare tire',
    hint: 'Lift the floor to show the spare or the repair kit.',
  },
  {
    id: 'vehicle-odometer',
    area: 'Dashboard',
    text: 'Odometer and fuel or charge',
    hint: 'Switch the car on and get both readings in one photo.',
  },
  {
    id: 'vehicle-warning-lights',
    area: 'Dashboard',
    text: 'Warning lights',
    hint: 'Start the car, wait a few seconds, then take any that stay lit.',
  },
  {
    id: 'vehicle-keys-papers',
    area: 'Dashboard',
    text: 'Keys, papers and extras',
    hint: 'Lay out the keys, cables and any damage sheet before you sign it.',
  },
].map((tip, index) => ({
  ...tip,
  inspectionType: 'vehicle',
  order: index + 1,
}));
