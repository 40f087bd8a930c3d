import { createDiskFileSystem } from '../../dev/node/diskFileSystem';
import type { FileSystem } from '../../src/services/DeviceServices';
import { setUpTemporaryDirectory } from './temporaryDirectory';

const directory = setUpTemporaryDirectory();
let fileSystem: FileSystem;
let filePath: string;
let otherPath: string;

beforeEach(async () => {
  fileSystem = createDiskFileSystem(directory.path);
  filePath = `${fileSystem.documentsDirectory}/file`;
  otherPath = `${fileSystem.documentsDirectory}/other`;
  await fileSystem.writeBase64(filePath, btoa('abc'));
});

test.each(['copyFile', 'moveFile'] as const)(
  '%s rejects an existing destination',
  async (methodName) => {
    await fileSystem.writeBase64(otherPath, btoa('other'));

    await expect(fileSystem[methodName](filePath, otherPath)).rejects.toThrow(
      /already exists/,
    );
  },
);

test('writeBase64 rejects a missing parent directory', async () => {
  await expect(
    fileSystem.writeBase64(`${otherPath}/file`, btoa('abc')),
  ).rejects.toThrow(/ENOENT/);
});

test('unlink rejects a missing file', async () => {
  await expect(fileSystem.unlink(otherPath)).rejects.toThrow(/ENOENT/);
});

test('readBase64 stops at the end of the file', async () => {
  expect(await fileSystem.readBase64(filePath, 1, 100)).toBe(btoa('bc'));
});

test.each([
  ['byteOffset', 3, 1],
  ['byteCount', 0, 0],
])('readBase64 rejects an invalid %s', async (name, byteOffset, byteCount) => {
  await expect(
    fileSystem.readBase64(filePath, byteOffset, byteCount),
  ).rejects.toThrow(name);
});

test('computeSha256 matches the FIPS 180 test vector', async () => {
  expect(await fileSystem.computeSha256(filePath)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
