import { ReportCancelledError } from './reportErrors';

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ReportCancelledError();
  }
}

/** Rejects as soon as `signal` aborts. `operation` itself keeps running. */
export function rejectOnCancel<T>(
  operation: Promise<T>,
  signal: AbortSignal,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new ReportCancelledError());
    if (signal.aborted) {
      cancel();
    }
    signal.addEventListener('abort', cancel);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', cancel));
  });
}

const ITEMS_PER_TASK = 25;

/** Like `map`, but lets the UI handle touches between batches of items. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  signal: AbortSignal,
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ITEMS_PER_TASK === 0) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      throwIfCancelled(signal);
    }
    results.push(transform(item, index));
  }
  return results;
}
