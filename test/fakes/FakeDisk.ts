import { basename, dirname } from 'node:path/posix';
import type { DirectoryEntry } from '../../src/services/DeviceServices';

type Directory = Map<string, Entry>;
type Entry = Buffer | Directory;

const DEFAULT_CAPACITY_BYTE_COUNT = 64_000_000_000;
const MAX_NAME_BYTE_COUNT = 255;

/** A finite in-memory disk. It throws wherever Android or iOS would reject. */
export class FakeDisk {
  /** False makes the free space unknown to the app. */
  reportsFreeSpace = true;

  private root: Directory = new Map();
  private containerNumber = 1;
  private temporaryFileCount = 0;
  private capacityByteCount = DEFAULT_CAPACITY_BYTE_COUNT;
  private usedByteCount = 0;
  private isInterrupted = false;

  constructor() {
    this.createDirectory(this.documentsDirectory);
    this.createDirectory(this.cacheDirectory);
    this.createDirectory(this.temporaryDirectory);
  }

  get documentsDirectory(): string {
    return `${this.containerDirectory}/Documents`;
  }

  get cacheDirectory(): string {
    return `${this.containerDirectory}/Caches`;
  }

  get temporaryDirectory(): string {
    return `${this.containerDirectory}/tmp`;
  }

  get freeByteCount(): number {
    return this.capacityByteCount - this.usedByteCount;
  }

  set freeByteCount(byteCount: number) {
    this.capacityByteCount = this.usedByteCount + byteCount;
  }

  /** Gives every directory a new path, as an iOS app update does. */
  moveContainer(): void {
    const previousDirectory = this.containerDirectory;
    this.containerNumber += 1;
    this.move(previousDirectory, this.containerDirectory);
  }

  /** Deletes what the operating system may delete at any time. */
  purgeCaches(): void {
    this.emptyDirectory(this.cacheDirectory);
    this.emptyDirectory(this.temporaryDirectory);
  }

  /** Replaces this disk's files with those of `source`. */
  copyFrom(source: FakeDisk): void {
    Object.assign(this, source, { root: cloneEntry(source.root) });
  }

  /** Makes any write or deletion in `operation` stop halfway and throw. */
  runInterrupted<Result>(operation: () => Result): Result {
    this.isInterrupted = true;
    try {
      return operation();
    } finally {
      this.isInterrupted = false;
    }
  }

  exists(path: string): boolean {
    return this.findEntry(path) !== undefined;
  }

  /** Lists files recursively, with paths relative to `directory`, sorted. */
  listFiles(directory = this.containerDirectory): string[] {
    return this.readDirectory(directory)
      .flatMap(({ name, isDirectory }) =>
        isDirectory
          ? this.listFiles(`${directory}/${name}`).map(
              (path) => `${name}/${path}`,
            )
          : [name],
      )
      .sort();
  }

  readDirectory(path: string): DirectoryEntry[] {
    return [...this.getDirectory(path)].map(([name, entry]) => ({
      name,
      isDirectory: entry instanceof Map,
      byteSize: entry instanceof Map ? 0 : entry.length,
    }));
  }

  createDirectory(path: string): void {
    if (!this.exists(path)) {
      this.createDirectory(dirname(path));
      this.setEntry(path, new Map());
    }
    this.getDirectory(path);
  }

  readFile(path: string): Buffer {
    const entry = this.getEntry(path);
    if (entry instanceof Map) {
      throw new Error(`EISDIR: ${path} is a directory`);
    }
    return entry;
  }

  writeFile(path: string, bytes: Buffer): void {
    if (this.exists(path)) {
      this.usedByteCount -= this.readFile(path).length;
      this.setEntry(path, Buffer.alloc(0));
    }
    this.appendFile(path, bytes);
  }

  /** When the disk fills, it keeps the bytes that fit and then throws. */
  appendFile(path: string, bytes: Buffer): void {
    const existingBytes = this.exists(path) ? [this.readFile(path)] : [];
    const byteCount = Math.min(
      this.isInterrupted ? Math.floor(bytes.length / 2) : bytes.length,
      this.freeByteCount,
    );
    this.setEntry(
      path,
      Buffer.concat([...existingBytes, bytes.subarray(0, byteCount)]),
    );
    this.usedByteCount += byteCount;
    if (byteCount < bytes.length) {
      throw new Error(
        `ENOSPC: wrote ${byteCount} of ${bytes.length} bytes to ${path}`,
      );
    }
  }

  /** Returns the path of the new file. */
  writeTemporaryFile(extension: string, bytes: Buffer): string {
    this.temporaryFileCount += 1;
    const path = `${this.temporaryDirectory}/${this.temporaryFileCount}.${extension}`;
    this.writeFile(path, bytes);
    return path;
  }

  copyFile(sourcePath: string, destinationPath: string): void {
    this.assertAbsent(destinationPath);
    this.writeFile(destinationPath, this.readFile(sourcePath));
  }

  move(sourcePath: string, destinationPath: string): void {
    this.assertAbsent(destinationPath);
    this.setEntry(destinationPath, this.getEntry(sourcePath));
    this.getDirectory(dirname(sourcePath)).delete(basename(sourcePath));
  }

  /** Recursive. */
  delete(path: string): void {
    const entry = this.getEntry(path);
    if (entry instanceof Map) {
      this.emptyDirectory(path);
    } else {
      this.usedByteCount -= entry.length;
    }
    this.getDirectory(dirname(path)).delete(basename(path));
  }

  emptyDirectory(path: string): void {
    const names = [...this.getDirectory(path).keys()];
    for (const [index, name] of names.entries()) {
      if (this.isInterrupted && index >= names.length / 2) {
        throw new Error(`EIO: deleted only ${index} entries of ${path}`);
      }
      this.delete(`${path}/${name}`);
    }
  }

  private get containerDirectory(): string {
    return `/container-${this.containerNumber}`;
  }

  private findEntry(path: string): Entry | undefined {
    if (!path.startsWith('/')) {
      throw new Error(`path must be absolute, got "${path}"`);
    }
    let entry: Entry | undefined = this.root;
    for (const name of path.split('/').filter(Boolean)) {
      entry = entry instanceof Map ? entry.get(name) : undefined;
    }
    return entry;
  }

  private getEntry(path: string): Entry {
    const entry = this.findEntry(path);
    if (entry === undefined) {
      throw new Error(`ENOENT: ${path} does not exist`);
    }
    return entry;
  }

  private getDirectory(path: string): Directory {
    const entry = this.getEntry(path);
    if (!(entry instanceof Map)) {
      throw new Error(`ENOTDIR: ${path} is not a directory`);
    }
    return entry;
  }

  private setEntry(path: string, entry: Entry): void {
    const name = basename(path);
    if (Buffer.byteLength(name.normalize('NFD')) > MAX_NAME_BYTE_COUNT) {
      throw new Error(`ENAMETOOLONG: ${path}`);
    }
    this.getDirectory(dirname(path)).set(name, entry);
  }

  private assertAbsent(path: string): void {
    if (this.exists(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
  }
}

/** Buffers are shared, because no operation modifies one in place. */
function cloneEntry(entry: Entry): Entry {
  return entry instanceof Map
    ? new Map([...entry].map(([name, child]) => [name, cloneEntry(child)]))
    : entry;
}
