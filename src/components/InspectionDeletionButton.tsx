import { type ReactElement, useState } from 'react';
import type { Inspection } from '../models/inspection';
import { ActionButton } from './ActionButton';
import { InspectionDeletionDialog } from './InspectionDeletionDialog';

export function InspectionDeletionButton({
  inspection,
}: {
  readonly inspection: Inspection;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        label="Delete this inspection"
        icon="trash-outline"
        appearance="dangerPlain"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <InspectionDeletionDialog
          inspection={inspection}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
