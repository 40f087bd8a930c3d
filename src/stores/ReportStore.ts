import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { Report } from '../models/report';
import {
  getReportDirectory,
  resolveFileUri,
} from '../persistence/fileLocations';
import { sortNewestFirst } from '../utils/sortNewestFirst';
import { commitDeletion } from './commitChange';
import { RefusedActionError } from './RefusedActionError';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

const RECENT_REPORT_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Generated reports: listing, sharing, printing and deleting. */
export class ReportStore {
  private readonly missingReportIds = observable.set<string>();

  constructor(private readonly dependencies: StoreDependencies) {
    makeObservable(this, { newestFirst: computed });
  }

  get newestFirst(): readonly Report[] {
    return sortNewestFirst(this.records, ({ generatedAt }) => generatedAt);
  }

  countReports(inspectionId: string): number {
    return this.records.filter((report) => report.inspectionId === inspectionId)
      .length;
  }

  isRecent({ generatedAt }: Report): boolean {
    const now = this.dependencies.services.clock.getEpochMilliseconds();
    return now - Date.parse(generatedAt) < RECENT_REPORT_MILLISECONDS;
  }

  /** False until `checkFile` has found otherwise. */
  isFileMissing({ id }: Report): boolean {
    return this.missingReportIds.has(id);
  }

  async checkFile(report: Report): Promise<void> {
    const { fileSystem, application } = this.dependencies.services;
    try {
      const exists = await fileSystem.exists(
        resolveFileUri(fileSystem, report),
      );
      runInAction(() =>
        exists
          ? this.missingReportIds.delete(report.id)
          : this.missingReportIds.add(report.id),
      );
    } catch (error) {
      application.logError(error);
    }
  }

  async shareReport(report: Report): Promise<void> {
    const { services, toasts } = this.dependencies;
    try {
      const path = await this.requireFile(report);
      await services.sharing.shareFile(path, 'application/pdf');
    } catch (error) {
      toasts.reportError(error, userMessages.shareFailed);
    }
  }

  async printReport(report: Report): Promise<void> {
    const { services, toasts } = this.dependencies;
    try {
      const path = await this.requireFile(report);
      await services.sharing.printFile(path, report.fileName);
    } catch (error) {
      toasts.reportError(error, userMessages.printFailed);
    }
  }

  deleteReport(reportId: string): Promise<boolean> {
    const { database } = this.dependencies;
    return commitDeletion(this.dependencies, async (transaction) => {
      const reports = await transaction.read(database.reports);
      if (!reports.some(({ id }) => id === reportId)) {
        return [];
      }
      await transaction.update(database.reports, () =>
        reports.filter(({ id }) => id !== reportId),
      );
      return [getReportDirectory(reportId)];
    });
  }

  private get records(): readonly Report[] {
    return this.dependencies.database.reports.value;
  }

  private async requireFile(report: Report): Promise<string> {
    await this.checkFile(report);
    if (this.isFileMissing(report)) {
      throw new RefusedActionError(
        `The file of report ${report.id} does not exist.`,
        userMessages.fileMissing,
      );
    }
    return resolveFileUri(this.dependencies.services.fileSystem, report);
  }
}
