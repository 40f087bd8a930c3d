import type { FileSystem } from '../services/DeviceServices';

/** From `startOffset` up to, but not including, `endOffset`. */
export interface ByteRange {
  readonly startOffset: number;
  readonly endOffset: number;
}

const CHUNK_BYTE_COUNT = 1024 * 1024;

export function countRangeBytes(ranges: readonly ByteRange[]): number {
  return ranges.reduce(
    (sum, { startOffset, endOffset }) => sum + endOffset - startOffset,
    0,
  );
}

export function mergeAdjacentRanges(ranges: readonly ByteRange[]): ByteRange[] {
  const merged: ByteRange[] = [];
  for (const { startOffset, endOffset } of ranges) {
    const previous =
      merged.at(-1)?.endOffset === startOffset ? merged.pop() : undefined;
    merged.push({
      startOffset: previous?.startOffset ?? startOffset,
      endOffset,
    });
  }
  return merged;
}

/** Passes base64 from read to append, so JavaScript never decodes the bytes. */
export async function appendRanges(
  fileSystem: FileSystem,
  sourcePath: string,
  ranges: readonly ByteRange[],
  destinationPath: string,
): Promise<void> {
  for (const { startOffset, endOffset } of ranges) {
    for (
      let byteOffset = startOffset;
      byteOffset < endOffset;
      byteOffset += CHUNK_BYTE_COUNT
    ) {
      const byteCount = Math.min(CHUNK_BYTE_COUNT, endOffset - byteOffset);
      await fileSystem.appendBase64(
        destinationPath,
        await fileSystem.readBase64(sourcePath, byteOffset, byteCount),
      );
    }
  }
}
