import type { DeletionTarget } from '../models/pendingWork';
import type { DeviceServices } from '../services/DeviceServices';
import type { Database } from './Database';
import { resolveLocation } from './fileLocations';
import { deleteIfExists } from './fileOperations';
import type { Transaction } from './Transaction';

/**
 * Keeps files consistent with records across failures and process death.
 *
 * To delete: `schedule` the files in the transaction that removes their
 * record, then `run` them. To create: `schedule` the file before writing it,
 * then `cancel` it in the transaction that adds its record. The next launch
 * runs whatever is still scheduled. Nothing else deletes an original or a
 * report.
 */
export class DeletionQueue {
  constructor(
    private readonly database: Database,
    private readonly services: DeviceServices,
  ) {}

  schedule(
    transaction: Transaction,
    targets: readonly DeletionTarget[],
  ): Promise<void> {
    return transaction.update(this.database.pendingDeletions, (pending) => [
      ...pending,
      ...targets,
    ]);
  }

  cancel(
    transaction: Transaction,
    targets: readonly DeletionTarget[],
  ): Promise<void> {
    const cancelledKeys = new Set(targets.map(getTargetKey));
    return transaction.update(this.database.pendingDeletions, (pending) =>
      pending.filter((target) => !cancelledKeys.has(getTargetKey(target))),
    );
  }

  /** Never rejects: a target that cannot be deleted stays scheduled. */
  async run(targets: readonly DeletionTarget[]): Promise<void> {
    const { logError } = this.services.application;
    await this.database
      .runTransaction(async (transaction) => {
        const deletedTargets: DeletionTarget[] = [];
        for (const target of targets) {
          try {
            await this.deleteTarget(target);
            deletedTargets.push(target);
          } catch (error) {
            logError(error);
          }
        }
        if (deletedTargets.length > 0) {
          await this.cancel(transaction, deletedTargets);
        }
      })
      .catch(logError);
  }

  private deleteTarget({ root, path }: DeletionTarget): Promise<void> {
    const { fileSystem, storage } = this.services;
    return root === 'storage'
      ? storage.multiRemove([path])
      : deleteIfExists(fileSystem, resolveLocation(fileSystem, { root, path }));
  }
}

function getTargetKey({ root, path }: DeletionTarget): string {
  return `${root}:${path}`;
}
