import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getTemporaryDirectory } from '../../dev/node/diskFileSystem';
import { createNodeBackends } from '../../dev/report/nodeBackends';
import { importOriginal } from '../../src/images/originalFile';
import { ResizedCopyCache } from '../../src/images/ResizedCopyCache';
import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import {
  getCopyLocation,
  getPhotoFile,
  resolveFileUri,
  resolveLocation,
} from '../../src/persistence/fileLocations';
import { previewReport } from '../../src/report/previewReport';
import { writeReport } from '../../src/report/writeReport';
import { createBlankPdf } from '../fakes/fakePdf';
import { createTestJpeg } from './createTestJpeg';
import { readPdf } from './readPdf';

const FIRST_CAPTURE_MILLISECONDS = Date.parse('2027-03-14T09:42:07Z');

/** Returns a fixture that lives for one test file and uses one Chromium. */
export function setUpReportFixture() {
  const fixture = new ReportFixture();
  beforeAll(() => fixture.open());
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => fixture.backends.dispose());
  return fixture;
}

/** The image and report code on a real disk, resizer and renderer. */
class ReportFixture {
  backends;
  resizedCopies;

  async open() {
    this.backends = await createNodeBackends();
    this.resizedCopies = new ResizedCopyCache(this.backends, (task) => task());
  }

  /** Returns a new path outside the app's directories. */
  createPath(extension) {
    return join(this.backends.rootDirectory, `${randomUUID()}.${extension}`);
  }

  async writeCameraFile(bytes) {
    const path = this.createPath('jpg');
    await writeFile(path, bytes);
    return path;
  }

  getOriginalPath(photo) {
    return resolveFileUri(this.backends.fileSystem, photo);
  }

  getCopyPath(photo, size) {
    const location = getCopyLocation(photo, size);
    return resolveLocation(this.backends.fileSystem, location);
  }

  getTemporaryDirectory() {
    return getTemporaryDirectory(this.backends.rootDirectory);
  }

  listTemporaryFiles() {
    return readdir(this.getTemporaryDirectory());
  }

  async writeTemporaryFile(bytes) {
    const path = join(this.getTemporaryDirectory(), randomUUID());
    await writeFile(path, bytes);
    return path;
  }

  /** For a test that reads no text: replaces Chromium until the test ends. */
  useBlankRenderer() {
    return jest
      .spyOn(this.backends.pdfRenderer, 'renderPdf')
      .mockImplementation((request) =>
        this.writeTemporaryFile(createBlankPdf(request)),
      );
  }

  /**
   * Stores an inspection with a photo a minute. Each of `photoInputs` has any
   * fields of a Photo, and as `jpeg` the camera's bytes or a promise of them.
   */
  async createSource(photoInputs, inspectionFields = {}, baseline = null) {
    const inspectionId = randomUUID();
    const defaultJpeg = await createTestJpeg();
    const photos = [];
    for (const [index, { jpeg, ...fields }] of photoInputs.entries()) {
      const photoFile = getPhotoFile(inspectionId, randomUUID());
      const original = await importOriginal(
        this.backends.fileSystem,
        await this.writeCameraFile((await jpeg) ?? defaultJpeg),
        this.getOriginalPath(photoFile),
      );
      photos.push({
        ...photoFile,
        ...original,
        capturedAt: new Date(
          FIRST_CAPTURE_MILLISECONDS + index * 60_000,
        ).toISOString(),
        utcOffsetMinutes: 60,
        isClockChanged: false,
        tipId: null,
        caption: null,
        isDamage: false,
        baselinePhotoId: null,
        ...fields,
      });
    }
    const inspection = {
      id: inspectionId,
      type: 'house',
      title: 'Maple Street move-in',
      locationLabel: null,
      note: null,
      status: 'open',
      createdAt: '2027-03-14T09:40:00.000Z',
      createdUtcOffsetMinutes: 60,
      finalizedAt: null,
      finalizedUtcOffsetMinutes: null,
      photoIds: photos.map(({ id }) => id),
      baselineInspectionId: baseline?.inspection.id ?? null,
      ...inspectionFields,
    };
    return { inspection, photos, baseline };
  }

  previewReport(source, options = {}) {
    return previewReport(this.backends.fileSystem, source, {
      ...DEFAULT_REPORT_OPTIONS,
      ...options,
    });
  }

  /** `request` overrides any field of the request, and `countryCode`. */
  async writeReport(source, { options, countryCode = 'US', ...request } = {}) {
    const outputPath = join(this.createPath('report'), 'report.pdf');
    const result = await writeReport(
      {
        ...this.backends,
        resizedCopies: this.resizedCopies,
        locale: { getCountryCode: () => countryCode },
      },
      {
        source,
        options: { ...DEFAULT_REPORT_OPTIONS, ...options },
        showOffset: true,
        generatedAt: { instant: '2027-03-14T18:00:00Z', utcOffsetMinutes: 60 },
        outputPath,
        signal: new AbortController().signal,
        onProgress: () => {},
        ...request,
      },
    );
    return { ...result, outputPath };
  }

  /** Writes a report and reads it back. */
  async readReport(source, request = {}) {
    const report = await this.writeReport(source, request);
    const { title, pages } = await readPdf(report.outputPath);
    const [cover, ...photoPages] = pages;
    return { ...report, title, pages, cover, photoPages };
  }
}
