import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const SOURCE_NAME_PATTERN = /\.(jpe?g|png|svg|webp)$/i;
const JPEG_QUALITY = 80;

/** The images that the camera stand-in can point at. */
export interface CameraSources {
  listNames(): Promise<string[]>;
  /**
   * Encodes a source as the Android picker does: the pixels stay unrotated,
   * and the orientation is the only EXIF tag copied from the source.
   */
  encodeJpeg(name: string, maxLongEdgePixels: number): Promise<Buffer>;
}

async function encodeImage(
  source: Buffer,
  maxLongEdgePixels: number,
): Promise<Buffer> {
  const image = sharp(source, { failOn: 'error' });
  const { orientation = 1 } = await image.metadata();
  const pixels = await image
    .resize(maxLongEdgePixels, maxLongEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten()
    .raw()
    .toBuffer({ resolveWithObject: true });
  // Encoding from raw pixels leaves the source's other metadata behind.
  const { width, height, channels } = pixels.info;
  return sharp(pixels.data, { raw: { width, height, channels } })
    .withMetadata({ orientation })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Caches each JPEG in `cacheDirectory`, as a scene takes seconds to draw. */
export function createCameraSources(
  directory: string,
  cacheDirectory: string,
): CameraSources {
  async function listNames(): Promise<string[]> {
    const names = await readdir(directory);
    return names.filter((name) => SOURCE_NAME_PATTERN.test(name)).sort();
  }

  return {
    listNames,
    async encodeJpeg(name, maxLongEdgePixels) {
      if (!(await listNames()).includes(name)) {
        throw new Error(`No camera source is named "${name}" in ${directory}`);
      }
      const source = await readFile(join(directory, name));
      const sha256 = createHash('sha256').update(source).digest('hex');
      const path = join(cacheDirectory, `${sha256}-${maxLongEdgePixels}.jpg`);
      if (!existsSync(path)) {
        // Concurrent requests and servers must never read a partial file.
        const partialPath = `${path}.${randomUUID()}`;
        await mkdir(cacheDirectory, { recursive: true });
        await writeFile(
          partialPath,
          await encodeImage(source, maxLongEdgePixels),
        );
        await rename(partialPath, path);
      }
      return readFile(path);
    },
  };
}
