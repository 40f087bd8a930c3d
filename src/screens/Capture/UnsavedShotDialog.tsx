import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { DialogChoice } from '../../components/DialogChoice';
import { useAppStores } from '../../hooks/useAppStores';
import type { Timestamp } from '../../models/timestamp';
import { userMessages } from '../../stores/userMessages';
import { formatTimeOfDay } from '../../utils/timestampFormat';

export const UnsavedShotDialog = observer(function UnsavedShotDialog({
  timestamp,
}: {
  readonly timestamp: Timestamp;
}): ReactElement {
  const { capture, preferences } = useAppStores();
  const time = formatTimeOfDay(timestamp, {
    ...preferences.settings,
    showOffset: false,
  });
  return (
    <Dialog
      icon="alert-circle-outline"
      tone="error"
      title={userMessages.saveFailed}
      message={`The photo you took at ${time} is not saved yet. It keeps that time if you try again now.`}
      // No onClose: a stray tap outside must not discard the photo.
      actions={
        <DialogChoice
          confirmLabel="Try again"
          isConfirmLoading={capture.state.status === 'retrying'}
          cancelLabel="Discard photo"
          isCancelDestructive
          onConfirm={() => capture.retryUnsavedShot()}
          onCancel={() => capture.discardUnsavedShot()}
        />
      }
    />
  );
});
