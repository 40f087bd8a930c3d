import type { Inspection } from '../models/inspection';
import { useAppStores } from './useAppStores';

export interface RelatedInspection {
  readonly relation: 'Follow-up of' | 'Followed by';
  readonly inspection: Inspection;
}

/** Lists an inspection's baseline and follow-ups, for an `observer`. */
export function useRelatedInspections({
  id,
  baselineInspectionId,
}: Inspection): RelatedInspection[] {
  const { inspections } = useAppStores();
  const related = inspections
    .getFollowUps(id)
    .map((inspection): RelatedInspection => ({
      relation: 'Followed by',
      inspection,
    }));
  const baseline = inspections.findInspection(baselineInspectionId);
  if (baseline) {
    related.unshift({ relation: 'Follow-up of', inspection: baseline });
  }
  return related;
}
