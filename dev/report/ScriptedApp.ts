import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Photo } from '../../src/models/photo';
import type { Report, ReportOptions } from '../../src/models/report';
import { COPY_SIZES } from '../../src/models/resizedCopy';
import {
  getCopyLocation,
  resolveLocation,
} from '../../src/persistence/fileLocations';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { type AppStores, createStores } from '../../src/stores/createStores';
import type { ClockSetting, Scenario, ScenarioPhoto } from './scenario';

export type Backends = Pick<
  DeviceServices,
  'fileSystem' | 'imageResizer' | 'pdfRenderer' | 'storage'
>;

const POLL_INTERVAL_MILLISECONDS = 5;

/**
 * The app's real stores on a US device whose clock and camera follow a script.
 * Where the app would show an error, these methods throw its cause.
 */
export class ScriptedApp {
  readonly stores: AppStores;

  private clockSetting: ClockSetting = {
    instant: new Date().toISOString(),
    timeZone: 'UTC',
  };
  private cameraFilePath = '';
  private readonly loggedErrors: unknown[] = [];

  private constructor(private readonly backends: Backends) {
    const rejectUnsupported = (): Promise<never> =>
      Promise.reject(new Error('A script has no system user interface'));
    this.stores = createStores({
      ...backends,
      application: {
        getVersion: () => 'script',
        hideSplashScreen: rejectUnsupported,
        logError: (error) => this.loggedErrors.push(error),
      },
      camera: {
        checkPermission: async () => 'granted',
        requestPermission: async () => 'granted',
        openSettings: rejectUnsupported,
        takePhoto: async () => ({
          status: 'captured',
          filePath: this.cameraFilePath,
        }),
      },
      clock: {
        getEpochMilliseconds: () => Date.parse(this.clockSetting.instant),
        getTimeZone: () => this.clockSetting.timeZone,
      },
      locale: { getCountryCode: () => 'US' },
      sharing: { shareFile: rejectUnsupported, printFile: rejectUnsupported },
    });
  }

  static async launch(backends: Backends): Promise<ScriptedApp> {
    const app = new ScriptedApp(backends);
    await app.stores.launch.launchApp();
    return app;
  }

  /** Returns the id of the new inspection. */
  async createInspection(
    scenario: Pick<
      Scenario,
      'type' | 'title' | 'locationLabel' | 'note' | 'createdAt'
    >,
  ): Promise<string> {
    const { type, title, locationLabel, note, createdAt } = scenario;
    this.clockSetting = createdAt;
    const inspectionId = await this.stores.inspections.createInspection(
      { type },
      { title, locationLabel: locationLabel ?? '', note: note ?? '' },
    );
    return inspectionId ?? this.throwFailure('Could not create the inspection');
  }

  async capturePhoto(
    inspectionId: string,
    { filePath, capturedAt, tipId, caption, isDamage }: ScenarioPhoto,
  ): Promise<void> {
    const { fileSystem } = this.backends;
    // The app deletes the camera's file, so the camera hands over a duplicate.
    this.cameraFilePath = `${fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
    await fileSystem.copyFile(filePath, this.cameraFilePath);
    this.clockSetting = capturedAt;
    const photo =
      (await this.stores.capture.capturePhoto({ inspectionId, tipId })) ??
      this.throwFailure(`Could not capture ${filePath}`);

    const annotation = { caption: caption ?? '', isDamage };
    if (!(await this.stores.photos.annotatePhoto(photo, annotation))) {
      this.throwFailure(`Could not annotate ${filePath}`);
    }
    await this.waitForStandardCopy(photo, filePath);
  }

  async generateReport(
    inspectionId: string,
    generatedAt: ClockSetting,
    options: ReportOptions,
  ): Promise<Report> {
    this.clockSetting = generatedAt;
    const result = await this.stores.reportGeneration.generateReport(
      inspectionId,
      options,
    );
    return result.status === 'saved'
      ? result.report
      : this.throwFailure('Could not generate the report');
  }

  /** That copy is the last of the work that a capture leaves running. */
  private async waitForStandardCopy(
    photo: Photo,
    filePath: string,
  ): Promise<void> {
    const { fileSystem } = this.backends;
    const location = getCopyLocation(photo, COPY_SIZES.standard);
    while (!(await fileSystem.exists(resolveLocation(fileSystem, location)))) {
      if (this.loggedErrors.length > 0) {
        this.throwFailure(`Could not resize ${filePath}`);
      }
      await sleep(POLL_INTERVAL_MILLISECONDS);
    }
  }

  private throwFailure(message: string): never {
    const { state } = this.stores.capture;
    const cause =
      state.status === 'blocked' ? state.blocker : this.loggedErrors.at(-1);
    throw new Error(message, { cause });
  }
}
