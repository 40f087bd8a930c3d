import type { DeletionTarget } from '../models/pendingWork';
import type { Transaction } from '../persistence/Transaction';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

/** Runs a transaction. If it fails, tells the user and returns false. */
export async function commitChange(
  { database, toasts }: StoreDependencies,
  change: (transaction: Transaction) => Promise<unknown>,
): Promise<boolean> {
  // An earlier failure's toast would read as the result of this attempt.
  toasts.dismissMessage(userMessages.saveFailed);
  try {
    await database.runTransaction(change);
    return true;
  } catch (error) {
    toasts.reportError(error, userMessages.saveFailed);
    return false;
  }
}

/**
 * Like `commitChange`, for a change that removes records. `removeRecords`
 * returns their files and keys, which are deleted after the commit.
 */
export async function commitDeletion(
  dependencies: StoreDependencies,
  removeRecords: (transaction: Transaction) => Promise<DeletionTarget[]>,
): Promise<boolean> {
  let targets: DeletionTarget[] = [];
  const isCommitted = await commitChange(dependencies, async (transaction) => {
    targets = await removeRecords(transaction);
    if (targets.length > 0) {
      await dependencies.deletions.schedule(transaction, targets);
    }
  });
  if (isCommitted) {
    await dependencies.deletions.run(targets);
  }
  return isCommitted;
}
