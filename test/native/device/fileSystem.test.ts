import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { nativeFileSystem } from '../../../src/services/native/nativeFileSystem';
import { ReactNativeFs } from '../support/fileSystemModule';
import { sandbox } from '../support/sandbox';
import { RNDeviceInfo } from '../support/systemModules';

const filePath = `${sandbox.documents}/file.bin`;

test('readBase64 reads byteCount bytes from byteOffset', async () => {
  writeFileSync(filePath, Buffer.from([0, 1, 254, 255, 4, 5]));

  const base64 = await nativeFileSystem.readBase64(filePath, 1, 3);

  expect([...Buffer.from(base64, 'base64')]).toEqual([1, 254, 255]);
});

test('writeBase64 and appendBase64 store the decoded bytes', async () => {
  await nativeFileSystem.writeBase64(filePath, '/9g=');
  await nativeFileSystem.appendBase64(filePath, '/9k=');

  expect(readFileSync(filePath, 'hex')).toBe('ffd8ffd9');
});

test('computeSha256 returns the SHA-256 digest', async () => {
  writeFileSync(filePath, 'abc');

  expect(await nativeFileSystem.computeSha256(filePath)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('readDirectory tells files from directories', async () => {
  writeFileSync(filePath, 'abc');
  mkdirSync(`${sandbox.documents}/photos`);

  expect(await nativeFileSystem.readDirectory(sandbox.documents)).toMatchObject(
    [
      { name: 'file.bin', isDirectory: false, byteSize: 3 },
      { name: 'photos', isDirectory: true },
    ],
  );
});

test('mkdir excludes the directory from iCloud backup', async () => {
  await nativeFileSystem.mkdir(`${sandbox.documents}/photos`);

  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith(
    `${sandbox.documents}/photos`,
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
});

test('getImageUri percent-encodes the path', () => {
  expect(nativeFileSystem.getImageUri('/José Q/a#1.jpg')).toBe(
    'file:///Jos%C3%A9%20Q/a%231.jpg',
  );
});

describe('getFreeByteCount', () => {
  test.each([
    { freeSpace: 100, diskStorage: 200, expected: 100 },
    { freeSpace: 200, diskStorage: 100, expected: 100 },
    { freeSpace: 0, diskStorage: 100, expected: 0 },
    { freeSpace: 200, diskStorage: -1, expected: 200 },
    { freeSpace: 200, diskStorage: 0, expected: 200 },
  ])(
    'returns $expected for the readings $freeSpace and $diskStorage',
    async ({ freeSpace, diskStorage, expected }) => {
      ReactNativeFs.getFSInfo.mockResolvedValueOnce({
        freeSpace,
        totalSpace: 1000,
      });
      RNDeviceInfo.getFreeDiskStorage.mockResolvedValueOnce(diskStorage);

      expect(await nativeFileSystem.getFreeByteCount()).toBe(expected);
    },
  );

  test('returns the other reading if one library rejects', async () => {
    ReactNativeFs.getFSInfo.mockRejectedValueOnce(new Error('statfs failed'));
    RNDeviceInfo.getFreeDiskStorage.mockResolvedValueOnce(300);

    expect(await nativeFileSystem.getFreeByteCount()).toBe(300);
  });

  test('returns null if neither reading is valid', async () => {
    ReactNativeFs.getFSInfo.mockRejectedValueOnce(new Error('statfs failed'));
    RNDeviceInfo.getFreeDiskStorage.mockResolvedValueOnce(-1);

    expect(await nativeFileSystem.getFreeByteCount()).toBeNull();
  });
});
