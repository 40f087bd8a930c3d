import { findTip } from '../data/tipCatalog';
import type { Inspection } from '../models/inspection';
import type { PhotoAnnotation } from '../models/photo';

/** Throws if a photo of `inspection` could not have these links. */
export function assertValidLinks(
  inspection: Inspection,
  inspections: readonly Inspection[],
  { tipId, baselinePhotoId }: PhotoAnnotation,
): void {
  if (
    typeof tipId === 'string' &&
    findTip(tipId)?.inspectionType !== inspection.type
  ) {
    throw new RangeError(
      `tipId "${tipId}" is not a tip of type "${inspection.type}".`,
    );
  }
  const baseline = inspections.find(
    ({ id }) => id === inspection.baselineInspectionId,
  );
  if (
    typeof baselinePhotoId === 'string' &&
    !baseline?.photoIds.includes(baselinePhotoId)
  ) {
    throw new RangeError(
      `baselinePhotoId ${baselinePhotoId} is not in the baseline inspection.`,
    );
  }
}
