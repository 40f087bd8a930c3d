import type { Clock } from '../../../src/services/DeviceServices';
import { getConditions } from '../conditions';

export const clock: Clock = {
  getEpochMilliseconds: () =>
    Date.now() + getConditions().clockOffsetMilliseconds,
  getTimeZone: () =>
    getConditions().timeZone ??
    Intl.DateTimeFormat().resolvedOptions().timeZone,
};
