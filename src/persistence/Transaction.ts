import { runInAction } from 'mobx';
import type { Clock, KeyValueStorage } from '../services/DeviceServices';
import type { StoredValue } from './StoredValue';

/** Android accepts a larger value but then cannot read it back. */
const MAX_VALUE_BYTE_SIZE = 2_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

interface Write {
  readonly value: unknown;
  /** Text that this write would destroy, to be kept under `corrupt/`. */
  readonly invalidText: string | null;
}

/** The start of every key that preserves an invalid value of `key`. */
export function getCorruptKeyPrefix(key: string): string {
  return `corrupt/${key}/`;
}

/** Collects changes to several keys and commits all of them or none. */
export class Transaction {
  private readonly writes = new Map<StoredValue<unknown>, Write>();

  get isEmpty(): boolean {
    return this.writes.size === 0;
  }

  /** Rejects if the key cannot be read. Sees this transaction's changes. */
  async read<Value>(storedValue: StoredValue<Value>): Promise<Value> {
    const write = this.writes.get(storedValue);
    if (write) {
      return write.value as Value;
    }
    await storedValue.load();
    return storedValue.value;
  }

  /** Reads before it writes, so an unreadable key is never overwritten. */
  async update<Value>(
    storedValue: StoredValue<Value>,
    getNextValue: (value: Value) => Value,
  ): Promise<void> {
    const value = getNextValue(await this.read(storedValue));
    const { invalidText } = this.writes.get(storedValue) ?? storedValue;
    this.writes.set(storedValue, { value, invalidText });
  }

  /** Discards whatever the key holds, readable or not. */
  overwrite<Value>(storedValue: StoredValue<Value>, value: Value): void {
    this.writes.set(storedValue, { value, invalidText: null });
  }

  /** Changes memory only after storage has accepted every key. */
  async commit(storage: KeyValueStorage, clock: Clock): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [{ key }, { value, invalidText }] of this.writes) {
      entries[key] = serializeValue(key, value);
      if (invalidText !== null) {
        const time = new Date(clock.getEpochMilliseconds()).toISOString();
        entries[`${getCorruptKeyPrefix(key)}${time}`] = invalidText;
      }
    }
    await storage.multiSet(entries);
    runInAction(() => {
      for (const [storedValue, { value }] of this.writes) {
        storedValue.applyCommit(value);
      }
    });
  }
}

function serializeValue(key: string, value: unknown): string {
  const text = JSON.stringify(value);
  if (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTE_SIZE &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTE_SIZE
  ) {
    throw new RangeError(
      `The value of key "${key}" exceeds ${MAX_VALUE_BYTE_SIZE} bytes.`,
    );
  }
  return text;
}
