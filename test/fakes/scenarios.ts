import type { InspectionText } from '../../src/models/inspection';
import type { Photo } from '../../src/models/photo';
import {
  DEFAULT_REPORT_OPTIONS,
  type Report,
  type ReportOptions,
} from '../../src/models/report';
import type { CaptureRequest } from '../../src/stores/CaptureStore';
import { type AppStores, createStores } from '../../src/stores/createStores';
import type { InspectionOrigin } from '../../src/stores/InspectionStore';
import { FakeDevice } from './FakeDevice';

/** One launch of the app's stores, and the device that they run on. */
export interface TestApp extends Omit<AppStores, 'device'> {
  readonly device: FakeDevice;
  readonly deviceStore: AppStores['device'];
}

export const INSPECTION_TEXT: InspectionText = {
  title: 'Blue hatchback handover',
  locationLabel: '',
  note: '',
};

/** Kills any running app first, so a second call is a relaunch. */
export async function launchStores(
  device = new FakeDevice(),
): Promise<TestApp> {
  const stores = createStores(device.launch());
  await stores.launch.launchApp();
  return { ...stores, device, deviceStore: stores.device };
}

/** Launches the stores on a new device and creates a vehicle inspection. */
export async function launchWithInspection(): Promise<{
  app: TestApp;
  device: FakeDevice;
  inspectionId: string;
}> {
  const app = await launchStores();
  return { app, device: app.device, inspectionId: await createInspection(app) };
}

/** Returns the new id. Like the other helpers here, it throws on failure. */
export async function createInspection(
  app: TestApp,
  origin: InspectionOrigin = { type: 'vehicle' },
  text: Partial<InspectionText> = {},
): Promise<string> {
  const id = await app.inspections.createInspection(origin, {
    ...INSPECTION_TEXT,
    ...text,
  });
  return id ?? throwLastError(app, 'createInspection');
}

/** Also waits for the photo's resized copies. */
export async function capturePhoto(
  app: TestApp,
  request: CaptureRequest,
): Promise<Photo> {
  const photo = await app.capture.capturePhoto(request);
  await app.device.waitUntilIdle();
  return photo ?? throwLastError(app, 'capturePhoto');
}

/** Advances the clock by a minute after each photo. */
export async function capturePhotos(
  app: TestApp,
  inspectionId: string,
  photoCount: number,
): Promise<Photo[]> {
  const photos: Photo[] = [];
  while (photos.length < photoCount) {
    photos.push(await capturePhoto(app, { inspectionId }));
    app.device.clock.advanceSeconds(60);
  }
  return photos;
}

export async function generateReport(
  app: TestApp,
  inspectionId: string,
  options: Partial<ReportOptions> = {},
): Promise<Report> {
  const result = await app.reportGeneration.generateReport(inspectionId, {
    ...DEFAULT_REPORT_OPTIONS,
    ...options,
  });
  return result.status === 'saved'
    ? result.report
    : throwLastError(app, 'generateReport');
}

export async function readPhotos(
  app: TestApp,
  inspectionId: string,
): Promise<readonly Photo[]> {
  await app.photos.loadPhotos(inspectionId);
  return app.photos.getPhotos(inspectionId);
}

/** Returns the HTML of each page of the latest report, the cover first. */
export function getReportPages(device: FakeDevice): string[] {
  return device.renderRequests.at(-1)?.html.split('<section').slice(1) ?? [];
}

function throwLastError({ device }: TestApp, actionName: string): never {
  throw new Error(
    `${actionName} failed. Last logged error: ${device.loggedErrors.at(-1)}`,
  );
}
