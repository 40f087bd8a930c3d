import { join } from 'node:path';
import { createDiskStorage } from '../../dev/preview/server/diskStorage';
import { setUpTemporaryDirectory } from './temporaryDirectory';

const directory = setUpTemporaryDirectory();

function openStorage() {
  return createDiskStorage(join(directory.path, 'storage.json'));
}

test('values survive a server restart', async () => {
  await openStorage().multiSet({ settings: '{}' });

  expect(await openStorage().getItem('settings')).toBe('{}');
});

test('a value over 2 MB of UTF-8 fails the whole write', async () => {
  const storage = openStorage();
  const entries = { small: '1', large: 'é'.repeat(1024 * 1024 + 1) };

  await expect(storage.multiSet(entries)).rejects.toThrow('"large"');
  expect(await storage.getAllKeys()).toEqual([]);
});
