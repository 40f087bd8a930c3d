import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';

interface DialogChoiceProps {
  readonly confirmLabel: string;
  readonly onConfirm: () => unknown;
  readonly cancelLabel?: string;
  readonly onCancel: () => unknown;
  readonly isDestructive?: boolean;
  readonly isCancelDestructive?: boolean;
  readonly isConfirmDisabled?: boolean;
  readonly isConfirmLoading?: boolean;
}

/** The two buttons of a dialog that asks a question. */
export function DialogChoice({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDestructive = false,
  isCancelDestructive = false,
  isConfirmDisabled = false,
  isConfirmLoading = false,
}: DialogChoiceProps): ReactElement {
  return (
    <>
      <ActionButton
        label={confirmLabel}
        appearance={isDestructive ? 'danger' : 'primary'}
        isDisabled={isConfirmDisabled}
        isLoading={isConfirmLoading}
        hasPressDelay
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel}
        appearance={isCancelDestructive ? 'dangerPlain' : 'plain'}
        hasPressDelay
        onPress={onCancel}
      />
    </>
  );
}
