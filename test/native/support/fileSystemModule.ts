import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { isIos, sandbox } from './sandbox';

const [FILE_TYPE, DIRECTORY_TYPE] = isIos
  ? ['NSURLFileResourceTypeRegular', 'NSURLFileResourceTypeDirectory']
  : ['0', '1'];

function getAttributes(filePath: string) {
  const stats = fs.statSync(filePath);
  return {
    size: stats.size,
    mtime: stats.mtimeMs / 1000,
    type: stats.isDirectory() ? DIRECTORY_TYPE : FILE_TYPE,
  };
}

function assertCanOverwrite(filePath: string) {
  if (isIos && fs.existsSync(filePath)) {
    throw new Error(`An item with the same name already exists: ${filePath}`);
  }
}

/** The native half of react-native-fs, on the real disk. */
export const ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: sandbox.cache,
    DocumentDirectoryPath: sandbox.documents,
    TemporaryDirectoryPath: sandbox.temporary,
    FileTypeRegular: FILE_TYPE,
    FileTypeDirectory: DIRECTORY_TYPE,
  }),
  getFSInfo: jest.fn(async () => ({ freeSpace: 8e9, totalSpace: 64e9 })),
  mkdir: jest.fn(async (directory: string, _options: object) => {
    fs.mkdirSync(directory, { recursive: true });
  }),
  exists: async (filePath: string) => fs.existsSync(filePath),
  stat: async (filePath: string) => getAttributes(filePath),
  readDir: async (directory: string) =>
    fs.readdirSync(directory).map((name) => {
      const entryPath = path.join(directory, name);
      return { name, path: entryPath, ...getAttributes(entryPath) };
    }),
  async copyFile(sourcePath: string, destinationPath: string) {
    assertCanOverwrite(destinationPath);
    fs.copyFileSync(sourcePath, destinationPath);
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    assertCanOverwrite(destinationPath);
    fs.renameSync(sourcePath, destinationPath);
  },
  unlink: async (filePath: string) => fs.rmSync(filePath, { recursive: true }),
  async read(filePath: string, length: number, position: number) {
    const bytes = fs.readFileSync(filePath);
    if (!isIos && position >= bytes.length) {
      throw new Error(`position ${position} is past the end of ${filePath}`);
    }
    const end = isIos && length === 0 ? bytes.length : position + length;
    return bytes.subarray(position, end).toString('base64');
  },
  writeFile: async (filePath: string, base64: string) =>
    fs.writeFileSync(filePath, base64, 'base64'),
  appendFile: async (filePath: string, base64: string) =>
    fs.appendFileSync(filePath, base64, 'base64'),
  hash: async (filePath: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
};
