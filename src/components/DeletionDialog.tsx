import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import { DialogChoice } from './DialogChoice';
import { Notice } from './Notice';

interface DeletionDialogProps {
  readonly subject: 'inspection' | 'photo';
  readonly message: string;
  /** Set if a follow-up compares its photos with what is being deleted. */
  readonly comparisonWarning: string | null;
  readonly onDelete: () => Promise<unknown>;
  readonly onClose: () => void;
}

export function DeletionDialog({
  subject,
  message,
  comparisonWarning,
  onDelete,
  onClose,
}: DeletionDialogProps): ReactElement {
  return (
    <Dialog
      icon="trash-outline"
      tone="error"
      title={`Delete this ${subject}?`}
      message={message}
      onClose={onClose}
      actions={
        <DialogChoice
          confirmLabel={`Delete ${subject}`}
          isDestructive
          onConfirm={() => onDelete().then(onClose)}
          onCancel={onClose}
        />
      }
    >
      {comparisonWarning !== null && (
        <Notice
          tone="accent"
          icon="copy-outline"
          title="The comparison will be lost"
          message={comparisonWarning}
        />
      )}
    </Dialog>
  );
}
