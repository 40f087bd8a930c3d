import type { InspectionType } from '../models/inspection';
import type { IconName } from './Icon';

export const INSPECTION_TYPE_ICONS: Record<InspectionType, IconName> = {
  house: 'home-outline',
  vehicle: 'car-outline',
  general: 'cube-outline',
};
