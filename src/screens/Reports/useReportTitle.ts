import { useAppStores } from '../../hooks/useAppStores';
import type { Report } from '../../models/report';

/** The inspection's title, or the file name if its record is unreadable. */
export function useReportTitle({ inspectionId, fileName }: Report): string {
  const { inspections } = useAppStores();
  return inspections.findInspection(inspectionId)?.title ?? fileName;
}
