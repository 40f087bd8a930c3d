import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../DeviceServices';

export const nativeClock: Clock = {
  getEpochMilliseconds: () => Date.now(),
  getTimeZone,
};
