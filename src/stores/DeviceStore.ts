import { DEFAULT_SETTINGS } from '../models/settings';
import type { Timestamp } from '../models/timestamp';
import {
  DATA_DIRECTORIES,
  type FileLocation,
  joinLocation,
  resolveLocation,
} from '../persistence/fileLocations';
import {
  getDirectoryByteSize,
  readDirectoryIfExists,
} from '../persistence/fileOperations';
import { readTimestamp } from '../utils/readTimestamp';
import { commitDeletion } from './commitChange';
import type { StoreDependencies } from './StoreDependencies';

/** Facts about this installation, and the deletion of all its data. */
export class DeviceStore {
  constructor(private readonly dependencies: StoreDependencies) {}

  getAppVersion(): string {
    return this.dependencies.services.application.getVersion();
  }

  readCurrentTimestamp(): Timestamp {
    return readTimestamp(this.dependencies.services.clock);
  }

  /** Sums originals, resized copies and reports. Returns null on failure. */
  async measureUsedBytes(): Promise<number | null> {
    const { fileSystem, application } = this.dependencies.services;
    try {
      let byteSize = 0;
      for (const directory of DATA_DIRECTORIES) {
        const path = resolveLocation(fileSystem, directory);
        byteSize += await getDirectoryByteSize(fileSystem, path);
      }
      return byteSize;
    } catch (error) {
      application.logError(error);
      return null;
    }
  }

  /** Works even when keys are unreadable, since it is the user's last resort. */
  async deleteAllData(): Promise<boolean> {
    const { database, services } = this.dependencies;
    const inspections = database.inspections.value;
    const isDeleted = await commitDeletion(
      this.dependencies,
      async (transaction) => {
        transaction.overwrite(database.inspections, []);
        transaction.overwrite(database.reports, []);
        transaction.overwrite(database.settings, DEFAULT_SETTINGS);
        transaction.overwrite(database.pendingCapture, null);
        // Keeps the entries of a capture or report that is still running.
        transaction.overwrite(
          database.pendingDeletions,
          database.pendingDeletions.value,
        );
        return [
          ...(await this.listDataDirectoryEntries()),
          ...(await database.listNestedKeys()),
        ];
      },
    );
    if (isDeleted) {
      inspections.forEach(({ id }) => database.evictPhotoList(id));
      await services.fileSystem
        .deleteTemporaryFiles()
        .catch(services.application.logError);
    }
    return isDeleted;
  }

  /**
   * Lists the entries rather than the directories themselves: a deletion that
   * is retried at a later launch must not reach photos taken in between.
   */
  private async listDataDirectoryEntries(): Promise<FileLocation[]> {
    const { fileSystem } = this.dependencies.services;
    const locations: FileLocation[] = [];
    for (const directory of DATA_DIRECTORIES) {
      const path = resolveLocation(fileSystem, directory);
      for (const { name } of await readDirectoryIfExists(fileSystem, path)) {
        locations.push(joinLocation(directory, name));
      }
    }
    return locations;
  }
}
