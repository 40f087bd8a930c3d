import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { DialogChoice } from '../../components/DialogChoice';
import { Notice } from '../../components/Notice';
import { getTipCoverage, isTipCovered } from '../../data/tipCoverage';
import { useAppStores } from '../../hooks/useAppStores';
import type { Inspection } from '../../models/inspection';
import { formatCount } from '../../utils/quantityFormat';

export const FinalizeButton = observer(function FinalizeButton({
  inspection: { id, type, photoIds },
}: {
  readonly inspection: Inspection;
}): ReactElement {
  const { inspections, photos, capture } = useAppStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const uncoveredCount = getTipCoverage(type, photos.getPhotos(id)).filter(
    (entry) => !isTipCovered(entry),
  ).length;
  return (
    <>
      <ActionButton
        label="Finalize"
        icon="lock-closed-outline"
        appearance="muted"
        isCompact
        isDisabled={capture.isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="lock-closed-outline"
          title="Finalize this inspection?"
          message={`This locks its ${formatCount(photoIds.length, 'photo')}: none can be added or deleted, and it can't be undone. Captions and reports still work.`}
          onClose={closeDialog}
          actions={
            <DialogChoice
              confirmLabel="Finalize inspection"
              onConfirm={() =>
                inspections.finalizeInspection(id).then(closeDialog)
              }
              onCancel={closeDialog}
            />
          }
        >
          {uncoveredCount > 0 && (
            <Notice
              tone="accent"
              icon="alert-circle-outline"
              title={`${formatCount(uncoveredCount, 'tip')} ${uncoveredCount === 1 ? 'has' : 'have'} no photo`}
            />
          )}
        </Dialog>
      )}
    </>
  );
});
