import { toByteArray } from 'base64-js';
import type { FileSystem } from '../services/DeviceServices';

/** Covers the whole header of a resized copy in one native call. */
const MIN_READ_BYTE_COUNT = 1024;

/** Reads parts of a file, and serves adjacent small reads from a buffer. */
export class ByteReader {
  private buffer: Uint8Array = new Uint8Array(0);
  private bufferOffset = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    private readonly byteSize: number,
  ) {}

  /** Returns fewer than `byteCount` bytes at the end of the file. */
  async readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array> {
    const endOffset = Math.min(byteOffset + byteCount, this.byteSize);
    if (endOffset <= byteOffset) {
      return new Uint8Array(0);
    }
    const isBuffered =
      byteOffset >= this.bufferOffset &&
      endOffset <= this.bufferOffset + this.buffer.length;
    if (!isBuffered) {
      const base64 = await this.fileSystem.readBase64(
        this.path,
        byteOffset,
        Math.max(endOffset - byteOffset, MIN_READ_BYTE_COUNT),
      );
      this.buffer = toByteArray(base64);
      this.bufferOffset = byteOffset;
    }
    return this.buffer.subarray(
      byteOffset - this.bufferOffset,
      endOffset - this.bufferOffset,
    );
  }
}
