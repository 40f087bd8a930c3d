import type { InspectionText } from '../../../src/models/inspection';
import type { Photo, PhotoAnnotation } from '../../../src/models/photo';
import { DEFAULT_REPORT_OPTIONS } from '../../../src/models/report';
import { type AppStores, createStores } from '../../../src/stores/createStores';
import type { InspectionOrigin } from '../../../src/stores/InspectionStore';
import { MAX_LONG_EDGE_PIXELS } from '../deviceApi';
import { device } from '../deviceClient';
import { previewServices } from '../phone/previewServices';
import { remoteServices } from '../phone/remoteServices';

const MILLISECONDS_PER_MINUTE = 60_000;
/** Simulated time between two actions. */
const STEP_MILLISECONDS = 47_000;

export interface SeededShot extends PhotoAnnotation {
  readonly sourceName: string;
  readonly maxLongEdgePixels?: number;
}

/**
 * Creates data through a second set of the app's stores, with a scripted
 * camera and clock. Each method rejects if a store reports a failure.
 */
export class Seeder {
  private readonly stores: AppStores;
  private epochMilliseconds = 0;
  private shotPath = '';
  private lastError: unknown;

  private constructor() {
    this.stores = createStores({
      ...previewServices,
      ...remoteServices,
      application: {
        ...previewServices.application,
        logError: (error) => (this.lastError = error),
      },
      camera: {
        ...previewServices.camera,
        requestPermission: async () => 'granted',
        takePhoto: async () => ({
          status: 'captured',
          filePath: this.shotPath,
        }),
      },
      clock: {
        ...previewServices.clock,
        getEpochMilliseconds: () => this.epochMilliseconds,
      },
    });
  }

  static async launch(): Promise<Seeder> {
    const seeder = new Seeder();
    await seeder.stores.launch.launchApp();
    return seeder;
  }

  /** Dates the inspection, and the actions after it, `ageMinutes` ago. */
  async createInspection(
    origin: InspectionOrigin,
    text: InspectionText,
    ageMinutes: number,
  ): Promise<string> {
    this.epochMilliseconds =
      previewServices.clock.getEpochMilliseconds() -
      ageMinutes * MILLISECONDS_PER_MINUTE;
    return this.runStep(`create "${text.title}"`, () =>
      this.stores.inspections.createInspection(origin, text),
    );
  }

  async capturePhoto(
    inspectionId: string,
    {
      sourceName,
      maxLongEdgePixels = MAX_LONG_EDGE_PIXELS,
      tipId,
      baselinePhotoId,
      caption,
      isDamage,
    }: SeededShot,
  ): Promise<Photo> {
    this.shotPath = await device.captureCameraSource(
      sourceName,
      maxLongEdgePixels,
    );
    const { capture, photos } = this.stores;
    const photo = await this.runStep(`capture ${sourceName}`, () =>
      capture.capturePhoto({ inspectionId, tipId, baselinePhotoId }),
    );
    if (caption || isDamage) {
      await this.runStep(`annotate ${sourceName}`, () =>
        photos.annotatePhoto(photo, { caption, isDamage }),
      );
    }
    return photo;
  }

  async finalizeInspection(inspectionId: string): Promise<void> {
    await this.runStep('finalize the inspection', () =>
      this.stores.inspections.finalizeInspection(inspectionId),
    );
  }

  async generateReport(inspectionId: string): Promise<void> {
    await this.runStep('generate the report', async () => {
      const { status } = await this.stores.reportGeneration.generateReport(
        inspectionId,
        DEFAULT_REPORT_OPTIONS,
      );
      return status === 'saved';
    });
  }

  private async runStep<Result>(
    description: string,
    step: () => Promise<Result | null | false>,
  ): Promise<Result> {
    const result = await step();
    if (!result) {
      throw new Error(`Could not ${description}: ${this.lastError}`);
    }
    this.epochMilliseconds += STEP_MILLISECONDS;
    return result;
  }
}
