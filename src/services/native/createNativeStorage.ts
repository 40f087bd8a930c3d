import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../DeviceServices';

/** Changing this name hides every existing user's records. */
const DATABASE_NAME = 'asfound';

/** Not the library's default export, which has no transactions on iOS. */
export function createNativeStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: (key) => database.getItem(key),
    multiSet: (entries) => database.setMany(entries),
    multiRemove: (keys) => database.removeMany([...keys]),
    getAllKeys: () => database.getAllKeys(),
  };
}
