import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAppStores } from '../hooks/useAppStores';
import type { Inspection } from '../models/inspection';
import { formatCount } from '../utils/quantityFormat';
import { DeletionDialog } from './DeletionDialog';

interface InspectionDeletionDialogProps {
  readonly inspection: Inspection;
  readonly onClose: () => void;
}

export const InspectionDeletionDialog = observer(
  function InspectionDeletionDialog({
    inspection: { id, title, photoIds },
    onClose,
  }: InspectionDeletionDialogProps): ReactElement {
    const { inspections, reports } = useAppStores();
    const photoCount = formatCount(photoIds.length, 'photo');
    const reportCount = formatCount(reports.countReports(id), 'report');
    return (
      <DeletionDialog
        subject="inspection"
        message={`“${title}” will be removed from this phone with its ${photoCount} and ${reportCount}. This can't be undone.`}
        comparisonWarning={
          inspections.getFollowUps(id).length > 0
            ? 'A follow-up uses these photos as its Before. It keeps its own photos and reports.'
            : null
        }
        onDelete={() => inspections.deleteInspection(id)}
        onClose={onClose}
      />
    );
  },
);
