import { ResizedCopyCache } from '../images/ResizedCopyCache';
import { Database } from '../persistence/Database';
import { DeletionQueue } from '../persistence/DeletionQueue';
import type { DeviceServices } from '../services/DeviceServices';
import { CaptureStore } from './CaptureStore';
import { DeviceStore } from './DeviceStore';
import { InspectionStore } from './InspectionStore';
import { LaunchStore } from './LaunchStore';
import { PhotoFileStore } from './PhotoFileStore';
import { PhotoStore } from './PhotoStore';
import { PreferenceStore } from './PreferenceStore';
import { ReportGenerationStore } from './ReportGenerationStore';
import { ReportStore } from './ReportStore';
import type { StoreDependencies } from './StoreDependencies';
import { ToastStore } from './ToastStore';

export interface AppStores {
  readonly capture: CaptureStore;
  readonly device: DeviceStore;
  readonly inspections: InspectionStore;
  readonly launch: LaunchStore;
  readonly photoFiles: PhotoFileStore;
  readonly photos: PhotoStore;
  readonly preferences: PreferenceStore;
  readonly reportGeneration: ReportGenerationStore;
  readonly reports: ReportStore;
  readonly toasts: ToastStore;
}

/** Await `launch.launchApp()` before using the other stores. */
export function createStores(services: DeviceServices): AppStores {
  const database = new Database(services.storage, services.clock);
  const toasts = new ToastStore(services.application);
  const dependencies: StoreDependencies = {
    services,
    database,
    deletions: new DeletionQueue(database, services),
    resizedCopies: new ResizedCopyCache(services, database.runExclusive),
    toasts,
  };
  return {
    capture: new CaptureStore(dependencies),
    device: new DeviceStore(dependencies),
    inspections: new InspectionStore(dependencies),
    launch: new LaunchStore(dependencies),
    photoFiles: new PhotoFileStore(dependencies),
    photos: new PhotoStore(dependencies),
    preferences: new PreferenceStore(dependencies),
    reportGeneration: new ReportGenerationStore(dependencies),
    reports: new ReportStore(dependencies),
    toasts,
  };
}
