import type { InspectionType } from '../models/inspection';
import type { Tip } from '../models/tip';
import { HOUSE_TIPS } from './houseTips';
import { VEHICLE_TIPS } from './vehicleTips';

const TIPS_BY_TYPE: Record<InspectionType, readonly Tip[]> = {
  house: HOUSE_TIPS,
  vehicle: VEHICLE_TIPS,
  general: [],
};

const TIPS_BY_ID = new Map(
  [...HOUSE_TIPS, ...VEHICLE_TIPS].map((tip) => [tip.id, tip]),
);

export function getTips(type: InspectionType): readonly Tip[] {
  return TIPS_BY_TYPE[type];
}

export function findTip(tipId: string | null): Tip | undefined {
  return tipId === null ? undefined : TIPS_BY_ID.get(tipId);
}
