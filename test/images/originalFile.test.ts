import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  checkOriginal,
  importOriginal,
  InvalidJpegError,
} from '../../src/images/originalFile';
import {
  createNoiseJpeg,
  createTestJpeg,
  truncateJpeg,
} from '../support/createTestJpeg';
import { setUpReportFixture } from '../support/ReportFixture';

const GPS_XMP =
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
  '<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="52,31.2N"/></rdf:RDF></x:xmpmeta>';
/** The tag that points to the GPS directory, in both byte orders. */
const GPS_TAG_PATTERN = /88250004|25880400/;

const fixture = setUpReportFixture();

async function importBytes(bytes) {
  const sourcePath = await fixture.writeCameraFile(bytes);
  const destinationPath = join(fixture.createPath('photos'), 'original.jpg');
  const result = await importOriginal(
    fixture.backends.fileSystem,
    sourcePath,
    destinationPath,
  );
  return { ...result, sourcePath, stored: await readFile(destinationPath) };
}

function insertAfterSignature(jpeg, bytes) {
  return Buffer.concat([jpeg.subarray(0, 2), bytes, jpeg.subarray(2)]);
}

function createApp1Segment(payload) {
  const prefix = Buffer.from([0xff, 0xe1, 0, 0]);
  prefix.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([prefix, Buffer.from(payload, 'latin1')]);
}

function decodePixels(jpeg) {
  return sharp(jpeg).raw().toBuffer();
}

describe('importOriginal', () => {
  it.each([
    ['EXIF', () => createTestJpeg({ orientation: 6 })],
    ['no metadata', () => createNoiseJpeg()],
    [
      'a trailer',
      async () => Buffer.concat([await createTestJpeg(), Buffer.from('SEFT')]),
    ],
    [
      'a fill byte',
      async () => insertAfterSignature(await createTestJpeg(), Buffer.of(0xff)),
    ],
    [
      'an EXIF offset outside its segment',
      async () =>
        insertAfterSignature(
          await createNoiseJpeg(),
          createApp1Segment('Exif\0\0MM\0*\x7f\0\0\0'),
        ),
    ],
  ])('stores a file with %s and no GPS unchanged', async (_, createBytes) => {
    const jpeg = await createBytes();

    expect((await importBytes(jpeg)).stored.equals(jpeg)).toBe(true);
  });

  it('leaves the source in place', async () => {
    const { sourcePath } = await importBytes(await createTestJpeg());

    expect(existsSync(sourcePath)).toBe(true);
  });

  it.each([false, true])(
    'returns the SHA-256 of the stored bytes when hasGps is %s',
    async (hasGps) => {
      const jpeg = await createTestJpeg({ hasGps });

      const { sha256, stored } = await importBytes(jpeg);

      expect(sha256).toBe(createHash('sha256').update(stored).digest('hex'));
    },
  );

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'returns upright dimensions for orientation %i',
    async (orientation) => {
      const jpeg = await createTestJpeg({ width: 90, height: 60, orientation });

      expect(await importBytes(jpeg)).toMatchObject({ width: 90, height: 60 });
    },
  );

  it('removes the EXIF GPS directory', async () => {
    const jpeg = await createTestJpeg({ hasGps: true });

    const { stored } = await importBytes(jpeg);

    expect(jpeg.toString('hex')).toMatch(GPS_TAG_PATTERN);
    expect(stored.toString('hex')).not.toMatch(GPS_TAG_PATTERN);
  });

  it('removes a position from XMP', async () => {
    const jpeg = await createTestJpeg({ xmp: GPS_XMP });

    const { stored } = await importBytes(jpeg);

    expect(jpeg.includes('GPSLatitude')).toBe(true);
    expect(stored.includes('GPSLatitude')).toBe(false);
  });

  it('keeps the orientation and the pixels when it removes GPS', async () => {
    const jpeg = await createTestJpeg({ hasGps: true, orientation: 6 });

    const { stored } = await importBytes(jpeg);

    expect((await sharp(stored).metadata()).orientation).toBe(6);
    expect(await decodePixels(stored)).toEqual(await decodePixels(jpeg));
  });

  it.each([false, true])(
    'cuts a GPS-tagged file at the end of its image when isProgressive is %s',
    async (isProgressive) => {
      const image = await createNoiseJpeg({ isProgressive });
      const secondImage = await createTestJpeg({ hasGps: true });
      const jpeg = Buffer.concat([
        insertAfterSignature(image, createApp1Segment(GPS_XMP)),
        secondImage,
      ]);

      const { stored } = await importBytes(jpeg);

      const imageData = image.subarray(2);
      expect(stored.subarray(-imageData.length).equals(imageData)).toBe(true);
    },
  );

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    [
      'a PNG',
      async () =>
        sharp(await createTestJpeg())
          .png()
          .toBuffer(),
    ],
    [
      'a truncated header',
      async () => (await createTestJpeg()).subarray(0, 99),
    ],
    ['truncated scan data', async () => truncateJpeg(await createTestJpeg())],
    ['a scan without a frame', async () => Buffer.from('ffd8ffdaffd9', 'hex')],
  ])('rejects %s', async (_, createBytes) => {
    await expect(importBytes(await createBytes())).rejects.toThrow(
      InvalidJpegError,
    );
  });
});

describe('checkOriginal', () => {
  it.each([
    ['untouched', 'intact', async () => {}],
    ['one byte longer', 'changed', (path) => appendFile(path, '\0')],
    ['deleted', 'missing', (path) => rm(path)],
    ['empty', 'missing', (path) => writeFile(path, '')],
    ['not a JPEG', 'missing', (path) => writeFile(path, 'plain text')],
  ])('reports a file that is %s as %s', async (_, expected, alterFile) => {
    const [photo] = (await fixture.createSource([{}])).photos;
    await alterFile(fixture.getOriginalPath(photo));

    const status = await checkOriginal(fixture.backends.fileSystem, photo);

    expect(status).toBe(expected);
  });

  it.each(['computeSha256', 'readBase64'])(
    'rejects when %s fails',
    async (method) => {
      const { fileSystem } = fixture.backends;
      const [photo] = (await fixture.createSource([{}])).photos;
      await appendFile(fixture.getOriginalPath(photo), '\0');
      jest.spyOn(fileSystem, method).mockRejectedValue(new Error('EIO'));

      await expect(checkOriginal(fileSystem, photo)).rejects.toThrow('EIO');
    },
  );
});
