import { useEffect, useState } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import type { ReportOptions } from '../../models/report';
import type { ReportPreview } from '../../report/reportTypes';

/** Returns the latest preview, or null before the first one or on failure. */
export function useReportPreview(
  inspectionId: string,
  options: ReportOptions,
): ReportPreview | null {
  const { reportGeneration } = useAppStores();
  const [preview, setPreview] = useState<ReportPreview | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void reportGeneration
      .previewReport(inspectionId, options)
      .then((result) => {
        if (isCurrent) {
          setPreview(result);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [inspectionId, options, reportGeneration]);
  return preview;
}
