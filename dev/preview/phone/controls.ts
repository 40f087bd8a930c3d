import { SCHEMA_VERSION } from '../../../src/persistence/Database';
import {
  DEFAULT_CONDITIONS,
  getConditions,
  setConditions,
} from '../conditions';
import { device } from '../deviceClient';
import { injectFault } from '../faults';
import type { PreviewControls } from '../PreviewControls';
import { seedInspections, seedPhotos } from '../sampleData/bulkData';
import { loadSampleData } from '../sampleData/loadSampleData';
import { findNewestReportPath, findPhotoPath } from './storedFiles';

export const previewControls: PreviewControls = {
  getConditions,
  setConditions,
  setClock(instant, timeZone) {
    const epochMilliseconds = Date.parse(instant);
    if (Number.isNaN(epochMilliseconds)) {
      throw new RangeError(`instant is not an ISO 8601 time: "${instant}"`);
    }
    setConditions({
      clockOffsetMilliseconds: epochMilliseconds - Date.now(),
      // The constructor throws a RangeError for an unknown zone.
      timeZone: timeZone
        ? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone
        : getConditions().timeZone,
    });
  },
  injectFault,

  loadSampleData,
  seedInspections,
  seedPhotos,

  removePhotoFile: async (selector) =>
    device.unlink(await findPhotoPath(selector)),
  // Decoders ignore bytes after the end-of-image marker.
  alterPhotoFile: async (selector) =>
    device.appendBase64(await findPhotoPath(selector), btoa('altered')),
  removeReportFile: async () => device.unlink(await findNewestReportPath()),
  clearCache: device.clearCache,
  corruptInspections: () => device.multiSet({ inspections: '[{"id":' }),
  raiseSchemaVersion: () =>
    device.multiSet({ schemaVersion: String(SCHEMA_VERSION + 1) }),
  async reset() {
    await device.eraseDevice();
    setConditions(DEFAULT_CONDITIONS);
  },
};
