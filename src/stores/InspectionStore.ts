import { computed, makeObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import {
  type Inspection,
  type InspectionText,
  inspectionTextSchema,
  type InspectionType,
} from '../models/inspection';
import {
  getReportDirectory,
  listInspectionLocations,
} from '../persistence/fileLocations';
import { getCorruptKeyPrefix } from '../persistence/Transaction';
import { readTimestamp } from '../utils/readTimestamp';
import { sortNewestFirst } from '../utils/sortNewestFirst';
import { createSearchMatcher } from '../utils/textSearch';
import { commitChange, commitDeletion } from './commitChange';
import {
  assertOpen,
  requireInspection,
  updateInspection,
} from './inspectionRules';
import type { StoreDependencies } from './StoreDependencies';

/** A follow-up takes its type from the earlier inspection. */
export type InspectionOrigin =
  { readonly type: InspectionType } | { readonly baselineInspectionId: string };

export class InspectionStore {
  private isCreating = false;

  constructor(private readonly dependencies: StoreDependencies) {
    makeObservable(this, { newestFirst: computed });
  }

  get newestFirst(): readonly Inspection[] {
    return sortNewestFirst(this.records, ({ createdAt }) => createdAt);
  }

  findInspection(inspectionId: string | null): Inspection | undefined {
    return this.records.find(({ id }) => id === inspectionId);
  }

  getFollowUps(inspectionId: string): Inspection[] {
    return this.records.filter(
      ({ baselineInspectionId }) => baselineInspectionId === inspectionId,
    );
  }

  searchInspections(query: string): Inspection[] {
    const isMatch = createSearchMatcher(query);
    return this.newestFirst.filter(({ title, locationLabel, note }) =>
      isMatch([title, locationLabel, note].join(' ')),
    );
  }

  /** Returns the new id, or null on failure or while another call runs. */
  async createInspection(
    origin: InspectionOrigin,
    text: InspectionText,
  ): Promise<string | null> {
    if (this.isCreating) {
      return null;
    }
    this.isCreating = true;
    const { database, services } = this.dependencies;
    const id = createUuid();
    const created = readTimestamp(services.clock);
    const isCommitted = await commitChange(this.dependencies, (transaction) =>
      transaction.update(database.inspections, (inspections): Inspection[] => [
        ...inspections,
        {
          id,
          ...resolveOrigin(origin, inspections),
          ...inspectionTextSchema.parse(text),
          status: 'open',
          createdAt: created.instant,
          createdUtcOffsetMinutes: created.utcOffsetMinutes,
          finalizedAt: null,
          finalizedUtcOffsetMinutes: null,
          photoIds: [],
        },
      ]),
    );
    this.isCreating = false;
    return isCommitted ? id : null;
  }

  editInspection(inspectionId: string, text: InspectionText): Promise<boolean> {
    const { database } = this.dependencies;
    return commitChange(this.dependencies, (transaction) =>
      updateInspection(transaction, database, inspectionId, () =>
        inspectionTextSchema.parse(text),
      ),
    );
  }

  finalizeInspection(inspectionId: string): Promise<boolean> {
    const { database, services } = this.dependencies;
    const finalized = readTimestamp(services.clock);
    return commitChange(this.dependencies, (transaction) =>
      updateInspection(transaction, database, inspectionId, (inspection) => {
        assertOpen(inspection);
        return {
          status: 'finalized',
          finalizedAt: finalized.instant,
          finalizedUtcOffsetMinutes: finalized.utcOffsetMinutes,
        };
      }),
    );
  }

  /** Also deletes its photos and reports. Its follow-ups are kept. */
  deleteInspection(inspectionId: string): Promise<boolean> {
    const { database } = this.dependencies;
    return commitDeletion(this.dependencies, async (transaction) => {
      const inspections = await transaction.read(database.inspections);
      if (!inspections.some(({ id }) => id === inspectionId)) {
        return [];
      }
      await transaction.update(database.inspections, () =>
        inspections.filter(({ id }) => id !== inspectionId),
      );
      const reports = await transaction.read(database.reports);
      const ownReports = reports.filter(
        (report) => report.inspectionId === inspectionId,
      );
      await transaction.update(database.reports, () =>
        reports.filter((report) => !ownReports.includes(report)),
      );
      // Emptied in this commit, because removing the key afterwards can fail.
      const photoList = database.getPhotoList(inspectionId);
      transaction.overwrite(photoList, []);
      return [
        ...listInspectionLocations(inspectionId),
        ...ownReports.map(({ id }) => getReportDirectory(id)),
        { root: 'storage', path: photoList.key },
        ...(await database.listNestedKeys(getCorruptKeyPrefix(photoList.key))),
      ];
    });
  }

  private get records(): readonly Inspection[] {
    return this.dependencies.database.inspections.value;
  }
}

function resolveOrigin(
  origin: InspectionOrigin,
  inspections: readonly Inspection[],
): Pick<Inspection, 'type' | 'baselineInspectionId'> {
  if ('type' in origin) {
    return { type: origin.type, baselineInspectionId: null };
  }
  const { id, type } = requireInspection(
    inspections,
    origin.baselineInspectionId,
  );
  return { type, baselineInspectionId: id };
}
