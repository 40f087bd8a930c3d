import type { KeyValueStorage } from '../../src/services/DeviceServices';

/** Android cannot read back a larger value. */
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

/** Creates a key-value store that reads and writes `values`. */
export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,

    async multiSet(entries) {
      for (const [key, value] of Object.entries(entries)) {
        const byteCount = Buffer.byteLength(value);
        if (byteCount > MAX_VALUE_BYTE_COUNT) {
          throw new RangeError(
            `The value of "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTE_COUNT}`,
          );
        }
      }
      for (const [key, value] of Object.entries(entries)) {
        values.set(key, value);
      }
    },

    async multiRemove(keys) {
      for (const key of keys) {
        values.delete(key);
      }
    },

    getAllKeys: async () => [...values.keys()],
  };
}
