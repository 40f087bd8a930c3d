import { type Inspection, MAX_PHOTO_COUNT } from '../models/inspection';
import type { Database } from '../persistence/Database';
import type { Transaction } from '../persistence/Transaction';
import { RefusedActionError } from './RefusedActionError';
import { userMessages } from './userMessages';

export function requireInspection(
  inspections: readonly Inspection[],
  inspectionId: string,
): Inspection {
  const inspection = inspections.find(({ id }) => id === inspectionId);
  if (!inspection) {
    throw new RefusedActionError(
      `Inspection ${inspectionId} does not exist.`,
      userMessages.inspectionDeleted,
    );
  }
  return inspection;
}

export function assertOpen({ id, status }: Inspection): void {
  if (status !== 'open') {
    throw new RefusedActionError(
      `Inspection ${id} has status "${status}".`,
      userMessages.inspectionFinalized,
    );
  }
}

export function assertAcceptsPhoto(inspection: Inspection): void {
  assertOpen(inspection);
  if (inspection.photoIds.length >= MAX_PHOTO_COUNT) {
    throw new RefusedActionError(
      `Inspection ${inspection.id} has the maximum of ${MAX_PHOTO_COUNT} photos.`,
      userMessages.photoLimitReached,
    );
  }
}

type InspectionChange = Partial<
  Omit<Inspection, 'id' | 'type' | 'createdAt' | 'createdUtcOffsetMinutes'>
>;

/** Returns the updated record. Refuses if the inspection does not exist. */
export async function updateInspection(
  transaction: Transaction,
  database: Database,
  inspectionId: string,
  getChange: (inspection: Inspection) => InspectionChange,
): Promise<Inspection> {
  const inspections = await transaction.read(database.inspections);
  const current = requireInspection(inspections, inspectionId);
  const updated = { ...current, ...getChange(current) };
  await transaction.update(database.inspections, () =>
    inspections.map((other) => (other === current ? updated : other)),
  );
  return updated;
}
