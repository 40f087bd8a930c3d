import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { useAppStores } from '../../hooks/useAppStores';
import { CaptureBlockerDialog } from './CaptureBlockerDialog';
import { UnsavedShotDialog } from './UnsavedShotDialog';

/** Mounted above the navigator, so that no screen change can hide a failure. */
export const CaptureDialogs = observer(
  function CaptureDialogs(): ReactElement | null {
    const { capture, launch } = useAppStores();
    const { state } = capture;
    if (state.status === 'blocked') {
      return <CaptureBlockerDialog blocker={state.blocker} />;
    }
    // It stays during a retry: iOS could not present it again while it closes.
    if (state.status === 'unsaved' || state.status === 'retrying') {
      return <UnsavedShotDialog timestamp={state.shot.timestamp} />;
    }
    if (launch.interruptedInspectionId !== null) {
      const closeDialog = (): void => launch.acknowledgeInterruption();
      return (
        <Dialog
          icon="camera-outline"
          title="Your last shot was not saved"
          message="Asfound was closed while the camera was open. Your earlier photos are safe. Please take that one again."
          onClose={closeDialog}
          actions={<ActionButton label="OK" onPress={closeDialog} />}
        />
      );
    }
    return null;
  },
);
