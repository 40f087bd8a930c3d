import type { ResizedCopyCache } from '../images/ResizedCopyCache';
import type { Database } from '../persistence/Database';
import type { DeletionQueue } from '../persistence/DeletionQueue';
import type { DeviceServices } from '../services/DeviceServices';
import type { ToastStore } from './ToastStore';

export interface StoreDependencies {
  readonly services: DeviceServices;
  readonly database: Database;
  readonly deletions: DeletionQueue;
  readonly resizedCopies: ResizedCopyCache;
  readonly toasts: ToastStore;
}
