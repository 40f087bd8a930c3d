import { makeObservable, observable, runInAction } from 'mobx';
import type { StoredValue } from '../persistence/StoredValue';
import { clearPendingCapture } from './shotPersistence';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

/** Loads the data at launch and finishes what the last run left undone. */
export class LaunchStore {
  isLoaded = false;

  /** The inspection whose camera was open when the last run ended. */
  interruptedInspectionId: string | null = null;

  private launchPromise: Promise<void> | null = null;

  constructor(private readonly dependencies: StoreDependencies) {
    makeObservable(this, {
      isLoaded: observable,
      interruptedInspectionId: observable,
    });
  }

  get isUpdateRequired(): boolean {
    return this.dependencies.database.isSchemaNewer;
  }

  /** True while a failed read may be hiding records. */
  get hasUnreadableData(): boolean {
    return this.userData.some(({ status }) => status === 'unreadable');
  }

  /** Runs once, however often it is called. Never rejects. */
  launchApp(): Promise<void> {
    this.launchPromise ??= this.runLaunch();
    return this.launchPromise;
  }

  /** Reads again whichever keys failed to read. */
  async reloadUnreadableData(): Promise<void> {
    await this.loadValues(this.userData);
  }

  acknowledgeInterruption(): void {
    runInAction(() => {
      this.interruptedInspectionId = null;
    });
  }

  hideSplashScreen(): Promise<void> {
    const { application } = this.dependencies.services;
    return application.hideSplashScreen().catch(application.logError);
  }

  logCrash(error: unknown): void {
    this.dependencies.services.application.logError(error);
  }

  private get userData(): StoredValue<unknown>[] {
    const { schemaVersion, inspections, reports, settings } =
      this.dependencies.database;
    return [schemaVersion, inspections, reports, settings];
  }

  private async runLaunch(): Promise<void> {
    const { database, toasts } = this.dependencies;
    await this.loadValues([
      ...this.userData,
      database.pendingCapture,
      database.pendingDeletions,
    ]);
    if (!this.isUpdateRequired) {
      const hasInvalidData = this.userData.some(
        ({ invalidText }) => invalidText !== null,
      );
      if (this.hasUnreadableData || hasInvalidData) {
        toasts.showError(userMessages.readFailed);
      }
      await this.finishPendingWork();
    }
    runInAction(() => {
      this.isLoaded = true;
    });
  }

  /** Ends before the first screen shows, so it cannot overlap a new capture. */
  private async finishPendingWork(): Promise<void> {
    const { database, deletions, services } = this.dependencies;
    // Deletions come first, because on a full disk no commit can succeed.
    await services.fileSystem
      .deleteTemporaryFiles()
      .catch(services.application.logError);
    await deletions.run(database.pendingDeletions.value);

    const pendingCapture = database.pendingCapture.value;
    if (pendingCapture && database.inspections.status === 'loaded') {
      const inspection = database.inspections.value.find(
        ({ id }) => id === pendingCapture.inspectionId,
      );
      await clearPendingCapture(this.dependencies);
      runInAction(() => {
        this.interruptedInspectionId = inspection?.id ?? null;
      });
    }
  }

  private async loadValues(values: StoredValue<unknown>[]): Promise<void> {
    const { database, services } = this.dependencies;
    for (const value of values) {
      await database.load(value).catch(services.application.logError);
    }
  }
}
