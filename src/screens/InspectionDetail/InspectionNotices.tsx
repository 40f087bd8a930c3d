import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ReadFailureNotice } from '../../components/ReadFailureNotice';
import { useAppStores } from '../../hooks/useAppStores';
import type { OpenedInspection } from '../../hooks/useOpenedInspection';
import { getFinalizedTimestamp } from '../../models/inspection';
import { formatCount } from '../../utils/quantityFormat';
import { formatScreenTimestamp } from '../../utils/timestampFormat';

export const InspectionNotices = observer(function InspectionNotices({
  inspection,
  photos,
  baseline,
}: OpenedInspection): ReactElement {
  const { photos: photoStore, preferences } = useAppStores();
  const finalized = getFinalizedTimestamp(inspection);
  const unreadable = [inspection, baseline].find(
    (record) => record && photoStore.getLoadStatus(record.id) === 'unreadable',
  );
  const invalidCount = inspection.photoIds.length - photos.length;
  return (
    <>
      {unreadable && (
        <ReadFailureNotice
          title={`The ${unreadable === baseline ? 'earlier ' : ''}photos couldn't be read`}
          onRetry={() => photoStore.loadPhotos(unreadable.id)}
        />
      )}
      {!unreadable && invalidCount > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={`${formatCount(invalidCount, 'photo')} can't be shown`}
          message="The saved details are damaged. The files are still on this phone."
        />
      )}
      {inspection.baselineInspectionId !== null && !baseline && (
        <Notice
          tone="neutral"
          icon="repeat-outline"
          title="Earlier inspection no longer available"
          message="It was deleted. This follow-up keeps its own photos and reports."
        />
      )}
      {finalized && (
        <Notice
          tone="success"
          icon="lock-closed-outline"
          title="This set of photos is locked"
          message={`Finalized ${formatScreenTimestamp(finalized, preferences.settings)}`}
        />
      )}
    </>
  );
});
