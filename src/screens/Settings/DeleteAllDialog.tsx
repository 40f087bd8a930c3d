import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { DialogChoice } from '../../components/DialogChoice';
import { TextField } from '../../components/TextField';
import { useAppStores } from '../../hooks/useAppStores';
import type { StackNavigation } from '../../navigation/routes';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDialog({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { device, toasts } = useAppStores();
  const [typedText, setTypedText] = useState('');

  async function deleteAllData(): Promise<void> {
    const isDeleted = await device.deleteAllData();
    onClose();
    if (isDeleted) {
      toasts.showSuccess('All data deleted');
      navigation.popTo('Tabs', { screen: 'Inspections' });
    }
  }

  return (
    <Dialog
      title="Delete all data?"
      message="Every inspection, photo and report will be removed from this phone. There is no other copy, and this can't be undone."
      onClose={onClose}
      actions={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={setTypedText}
          />
          <DialogChoice
            confirmLabel="Delete everything"
            isDestructive
            isConfirmDisabled={typedText.trim() !== CONFIRMATION_WORD}
            onConfirm={deleteAllData}
            onCancel={onClose}
          />
        </>
      }
    />
  );
}
