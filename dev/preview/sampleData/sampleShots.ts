import type { PhotoAnnotation } from '../../../src/models/photo';

export interface SampleShot extends PhotoAnnotation {
  /** A scene's file name without its number and extension. */
  readonly sceneName: string;
}

export const VEHICLE_SHOTS: readonly SampleShot[] = [
  { sceneName: 'vehicle-front', tipId: 'vehicle-front' },
  { sceneName: 'vehicle-side', tipId: 'vehicle-left-side' },
  {
    sceneName: 'vehicle-scratch',
    tipId: 'vehicle-paint-damage',
    caption: 'Scratch under the driver’s door handle, about 20 cm long.',
    isDamage: true,
  },
  {
    sceneName: 'vehicle-wheel',
    tipId: 'vehicle-left-wheels',
    caption: 'Curb scrape on the front rim.',
    isDamage: true,
  },
  {
    sceneName: 'vehicle-dashboard',
    tipId: 'vehicle-odometer',
    caption: '48,213 km, tank three quarters full.',
  },
  { sceneName: 'vehicle-seat', tipId: 'vehicle-front-seats' },
];

export const MOVE_IN_SHOTS: readonly SampleShot[] = [
  {
    sceneName: 'home-room',
    tipId: 'house-room-overview',
    caption: 'Living room, from the doorway.',
  },
  {
    sceneName: 'home-wall',
    tipId: 'house-wall-damage',
    caption: 'Scuffs and two screw holes beside the hall outlet.',
    isDamage: true,
  },
  {
    sceneName: 'home-faucet',
    tipId: 'house-faucets',
    caption: 'The bathroom faucet drips when it is fully off.',
    isDamage: true,
  },
  {
    sceneName: 'home-floor',
    tipId: 'house-hard-floors',
    caption: 'Scratches in front of the bedroom window.',
    isDamage: true,
  },
  { sceneName: 'home-oven', tipId: 'house-oven' },
  {
    sceneName: 'home-door',
    tipId: 'house-doors',
    caption: 'The front door closes and both locks work.',
  },
];

/** Each retakes the move-in shot with the same index. */
export const RETAKE_ANNOTATIONS: readonly PhotoAnnotation[] = [
  { caption: 'Living room, cleaned.' },
  { caption: 'The same marks as at move-in.', isDamage: true },
  {},
];

export const PARCEL_SHOTS: readonly SampleShot[] = [
  { sceneName: 'parcel-doorstep', caption: 'As it was left at the door.' },
  {
    sceneName: 'parcel-corner',
    caption: 'One corner is crushed and torn. Not opened yet.',
    isDamage: true,
  },
];
