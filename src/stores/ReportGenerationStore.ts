import { action, makeObservable, observableRef } from 'mobx';
import { v4 as createUuid } from 'uuid';
import type { Inspection } from '../models/inspection';
import type { Report, ReportOptions } from '../models/report';
import {
  type FileLocation,
  getReportDirectory,
  joinLocation,
  resolveFileUri,
} from '../persistence/fileLocations';
import { createReportFileName } from '../report/fileNames';
import { previewReport } from '../report/previewReport';
import {
  InsufficientSpaceError,
  NoReadablePhotosError,
  ReportCancelledError,
} from '../report/reportErrors';
import type {
  InspectionWithPhotos,
  ReportPreview,
  ReportProgress,
  ReportSource,
} from '../report/reportTypes';
import { writeReport } from '../report/writeReport';
import { formatByteSize } from '../utils/quantityFormat';
import { readTimestamp } from '../utils/readTimestamp';
import { requireInspection } from './inspectionRules';
import { RefusedActionError } from './RefusedActionError';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

export type GenerationResult =
  | { readonly status: 'saved'; readonly report: Report }
  | { readonly status: 'failed'; readonly userMessage: string }
  | { readonly status: 'cancelled' | 'busy' };

/** Previews and generates reports, one at a time. */
export class ReportGenerationStore {
  /** Null unless a report is being generated. */
  progress: ReportProgress | null = null;

  private abortController: AbortController | null = null;

  constructor(private readonly dependencies: StoreDependencies) {
    makeObservable<this, 'setProgress'>(this, {
      progress: observableRef,
      setProgress: action,
    });
  }

  /** Returns null if the preview cannot be computed. */
  async previewReport(
    inspectionId: string,
    options: ReportOptions,
  ): Promise<ReportPreview | null> {
    const { services } = this.dependencies;
    try {
      const source = await this.loadSource(inspectionId);
      return await previewReport(services.fileSystem, source, options);
    } catch (error) {
      services.application.logError(error);
      return null;
    }
  }

  async generateReport(
    inspectionId: string,
    options: ReportOptions,
  ): Promise<GenerationResult> {
    if (this.abortController) {
      return { status: 'busy' };
    }
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      const source = await this.loadSource(inspectionId);
      const report = await this.createReport(source, options, signal);
      return { status: 'saved', report };
    } catch (error) {
      if (error instanceof ReportCancelledError) {
        return { status: 'cancelled' };
      }
      this.dependencies.services.application.logError(error);
      return { status: 'failed', userMessage: getFailureMessage(error) };
    } finally {
      this.abortController = null;
      this.setProgress(null);
    }
  }

  cancelGeneration(): void {
    this.abortController?.abort();
  }

  private async createReport(
    source: ReportSource,
    options: ReportOptions,
    signal: AbortSignal,
  ): Promise<Report> {
    const { database, deletions, resizedCopies, services } = this.dependencies;
    const { fileSystem, pdfRenderer, locale, clock } = services;
    const { inspection, photos } = source;
    if (inspection.photoIds.length === 0) {
      throw new RefusedActionError(
        `Inspection ${inspection.id} has no photos.`,
        userMessages.noPhotos,
      );
    }
    this.setProgress({
      phase: 'preparing',
      photoNumber: 1,
      photoCount: photos.length,
    });

    const id = createUuid();
    const generatedAt = readTimestamp(clock);
    const directory = getReportDirectory(id);
    const fileName = createReportFileName(inspection.title, generatedAt);
    const fileUri = joinLocation(directory, fileName).path;
    await database.runTransaction((transaction) =>
      deletions.schedule(transaction, [directory]),
    );
    try {
      const { pageCount, byteSize } = await writeReport(
        { fileSystem, pdfRenderer, locale, resizedCopies },
        {
          source,
          options,
          showOffset: database.settings.value.showOffset,
          generatedAt,
          outputPath: resolveFileUri(fileSystem, { fileUri }),
          signal,
          onProgress: (progress) => this.setProgress(progress),
        },
      );
      const report: Report = {
        ...options,
        id,
        inspectionId: inspection.id,
        fileUri,
        fileName,
        pageCount,
        byteSize,
        generatedAt: generatedAt.instant,
        generatedUtcOffsetMinutes: generatedAt.utcOffsetMinutes,
      };
      await this.commitReport(report, directory);
      return report;
    } catch (error) {
      await deletions.run([directory]);
      throw error;
    }
  }

  private commitReport(report: Report, directory: FileLocation): Promise<void> {
    const { database, deletions } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      requireInspection(
        await transaction.read(database.inspections),
        report.inspectionId,
      );
      await transaction.update(database.reports, (reports) => [
        ...reports,
        report,
      ]);
      await deletions.cancel(transaction, [directory]);
    });
  }

  /** Reads inside a transaction, for a consistent view of every key. */
  private loadSource(inspectionId: string): Promise<ReportSource> {
    const { database } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      const attachPhotos = async (
        inspection: Inspection,
      ): Promise<InspectionWithPhotos> => ({
        inspection,
        photos: await transaction.read(database.getPhotoList(inspection.id)),
      });
      const inspections = await transaction.read(database.inspections);
      const inspection = requireInspection(inspections, inspectionId);
      const baseline = inspections.find(
        ({ id }) => id === inspection.baselineInspectionId,
      );
      return {
        ...(await attachPhotos(inspection)),
        baseline: baseline ? await attachPhotos(baseline) : null,
      };
    });
  }

  private setProgress(progress: ReportProgress | null): void {
    this.progress = progress;
  }
}

function getFailureMessage(error: unknown): string {
  if (error instanceof RefusedActionError) {
    return error.userMessage;
  }
  if (error instanceof NoReadablePhotosError) {
    return userMessages.allFilesMissing;
  }
  if (error instanceof InsufficientSpaceError) {
    const requiredSize = formatByteSize(error.requiredByteCount);
    return `Not enough space. This report needs ${requiredSize} free.`;
  }
  return userMessages.reportFailed;
}
