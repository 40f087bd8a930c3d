import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';

interface DialogChoiceProps {
  readonly confirmLabel: string;
  readonly onConfirm: () => unknown;
  readonly cancelLabel?: string;
  readonly onCancel: () => unknown;
  readonly isDestructive?: boolean;
  readonly isConfirmDisabled?: boolean;
}

/** The two buttons of a dialog that asks a question. */
export function DialogChoice({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDestructive = false,
  isConfirmDisabled = false,
}: DialogChoiceProps): ReactElement {
  return (
    <>
      <ActionButton
        label={confirmLabel}
        appearance={isDestructive ? 'danger' : 'primary'}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <ActionButton label={cancelLabel} appearance="plain" onPress={onCancel} />
    </>
  );
}
