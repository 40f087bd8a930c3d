import pLimit from 'p-limit';
import { z } from 'zod';
import { type Inspection, inspectionSchema } from '../models/inspection';
import {
  type DeletionTarget,
  deletionTargetSchema,
  type PendingCapture,
  pendingCaptureSchema,
} from '../models/pendingWork';
import { type Photo, photoSchema } from '../models/photo';
import { type Report, reportSchema } from '../models/report';
import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '../models/settings';
import type { Clock, KeyValueStorage } from '../services/DeviceServices';
import { createListDecoder, createValueDecoder } from './decoders';
import { StoredValue } from './StoredValue';
import { Transaction } from './Transaction';

export const SCHEMA_VERSION = 1;

/** The app's storage keys, and the lock that serializes access to them. */
export class Database {
  readonly schemaVersion: StoredValue<number>;
  readonly inspections: StoredValue<readonly Inspection[]>;
  readonly reports: StoredValue<readonly Report[]>;
  readonly settings: StoredValue<Settings>;
  readonly pendingCapture: StoredValue<PendingCapture>;
  readonly pendingDeletions: StoredValue<readonly DeletionTarget[]>;

  /** Runs one task at a time. A task must not wait for another one. */
  readonly runExclusive: <Result>(
    task: () => Promise<Result>,
  ) => Promise<Result> = pLimit(1);

  private readonly photoLists = new Map<
    string,
    StoredValue<readonly Photo[]>
  >();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    this.schemaVersion = new StoredValue(
      storage,
      'schemaVersion',
      createValueDecoder(z.number(), SCHEMA_VERSION),
    );
    this.inspections = new StoredValue(
      storage,
      'inspections',
      createListDecoder(inspectionSchema),
    );
    this.reports = new StoredValue(
      storage,
      'reports',
      createListDecoder(reportSchema),
    );
    this.settings = new StoredValue(
      storage,
      'settings',
      createValueDecoder(settingsSchema, DEFAULT_SETTINGS),
    );
    this.pendingCapture = new StoredValue(
      storage,
      'pendingCapture',
      createValueDecoder(pendingCaptureSchema, null),
    );
    this.pendingDeletions = new StoredValue(
      storage,
      'pendingDeletions',
      createListDecoder(deletionTargetSchema),
    );
  }

  get isSchemaNewer(): boolean {
    return this.schemaVersion.value > SCHEMA_VERSION;
  }

  getPhotoList(inspectionId: string): StoredValue<readonly Photo[]> {
    let photoList = this.photoLists.get(inspectionId);
    if (!photoList) {
      photoList = new StoredValue(
        this.storage,
        `photos/${inspectionId}`,
        createListDecoder(photoSchema),
      );
      this.photoLists.set(inspectionId, photoList);
    }
    return photoList;
  }

  /** Drops a deleted inspection's photo records from memory. */
  evictPhotoList(inspectionId: string): void {
    this.photoLists.delete(inspectionId);
  }

  /** Lists the `photos/` and `corrupt/` keys that start with `prefix`. */
  async listNestedKeys(prefix = ''): Promise<DeletionTarget[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.includes('/') && key.startsWith(prefix))
      .map((path) => ({ root: 'storage', path }));
  }

  load(storedValue: StoredValue<unknown>): Promise<void> {
    return this.runExclusive(() => storedValue.load());
  }

  /** Commits what `change` wrote, unless it or the write rejects. */
  runTransaction<Result>(
    change: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      await this.schemaVersion.load();
      if (this.isSchemaNewer) {
        throw new Error(
          `Stored schemaVersion ${this.schemaVersion.value} is newer than ${SCHEMA_VERSION}.`,
        );
      }
      const transaction = new Transaction();
      const result = await change(transaction);
      if (!transaction.isEmpty) {
        await transaction.update(this.schemaVersion, () => SCHEMA_VERSION);
        await transaction.commit(this.storage, this.clock);
      }
      return result;
    });
  }
}
