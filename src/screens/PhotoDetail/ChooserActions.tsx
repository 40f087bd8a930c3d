import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';

interface ChooserActionsProps {
  readonly clearLabel: string;
  readonly hasSelection: boolean;
  readonly onClear: () => void;
  readonly onClose: () => void;
}

export function ChooserActions({
  clearLabel,
  hasSelection,
  onClear,
  onClose,
}: ChooserActionsProps): ReactElement {
  return (
    <ButtonRow>
      {hasSelection && (
        <ActionButton
          label={clearLabel}
          appearance="outline"
          onPress={onClear}
        />
      )}
      <ActionButton label="Cancel" appearance="muted" onPress={onClose} />
    </ButtonRow>
  );
}
