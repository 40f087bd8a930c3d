import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Dialog, type DialogProps } from '../../components/Dialog';
import { DialogChoice } from '../../components/DialogChoice';
import { useAppStores } from '../../hooks/useAppStores';
import {
  type CaptureBlocker,
  MIN_FREE_MEGABYTES,
} from '../../stores/CaptureStore';

const EXPLANATIONS: Record<
  CaptureBlocker,
  Pick<DialogProps, 'icon' | 'title' | 'message'>
> = {
  denied: {
    icon: 'camera-outline',
    title: 'Allow the camera',
    message:
      'Asfound takes each photo itself so that it can record the time. It never opens your gallery.',
  },
  unavailable: {
    icon: 'videocam-off-outline',
    title: 'No camera available',
    message:
      "Asfound can't reach a camera on this phone. Check that the camera isn't turned off or restricted, then try again.",
  },
  lowStorage: {
    icon: 'server-outline',
    title: 'Storage is almost full',
    message: `Less than ${MIN_FREE_MEGABYTES} MB is free, so a new photo might not save. Free up some space, then try again.`,
  },
};

export function CaptureBlockerDialog({
  blocker,
}: {
  readonly blocker: CaptureBlocker;
}): ReactElement {
  const { capture } = useAppStores();
  const closeDialog = (): void => capture.dismissBlocker();
  return (
    <Dialog
      {...EXPLANATIONS[blocker]}
      onClose={closeDialog}
      actions={
        blocker === 'denied' ? (
          <DialogChoice
            confirmLabel="Open settings"
            cancelLabel="Not now"
            onConfirm={() => capture.openSettings()}
            onCancel={closeDialog}
          />
        ) : (
          <ActionButton label="OK" onPress={closeDialog} />
        )
      }
    />
  );
}
