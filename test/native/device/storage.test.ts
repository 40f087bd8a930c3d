import { createNativeStorage } from '../../../src/services/native/createNativeStorage';
import { RNAsyncStorage } from '../support/storageModule';

const storage = createNativeStorage();

test('multiSet writes all entries to the asfound database in one native call', async () => {
  await storage.multiSet({ inspections: '[]', settings: '{}' });

  expect(RNAsyncStorage.setValues.mock.calls).toEqual([
    [
      'asfound',
      [
        { key: 'inspections', value: '[]' },
        { key: 'settings', value: '{}' },
      ],
    ],
  ]);
});

test('multiSet rejects when the native write fails', async () => {
  RNAsyncStorage.setValues.mockRejectedValueOnce(new Error('disk is full'));

  await expect(storage.multiSet({ settings: '{}' })).rejects.toThrow(
    'disk is full',
  );
});

test('getItem returns the stored value', async () => {
  await storage.multiSet({ settings: '{}' });

  expect(await storage.getItem('settings')).toBe('{}');
});

test('getItem returns null for a missing key', async () => {
  expect(await storage.getItem('settings')).toBeNull();
});

test('multiRemove removes only the given keys', async () => {
  await storage.multiSet({ inspections: '[]', settings: '{}' });

  await storage.multiRemove(['inspections']);

  expect(await storage.getAllKeys()).toEqual(['settings']);
});
