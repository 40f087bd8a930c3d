import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from './Dialog';
import { DialogChoice } from './DialogChoice';

interface UnsavedChangesGuardProps {
  readonly hasUnsavedChanges: boolean;
  readonly message: string;
  /** If given, leaving saves first, and asks only if that returns false. */
  readonly saveChanges?: () => Promise<boolean>;
}

/** Asks before the user leaves the screen and loses typed text. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  message,
  saveChanges,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    Keyboard.dismiss();
    if (!(await saveChanges?.())) {
      setBlockedAction(action);
    } else if (navigation.isFocused()) {
      // Not focused if an earlier press has left the screen during the save.
      navigation.dispatch(action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  const closeDialog = (): void => setBlockedAction(null);
  return (
    <Dialog
      icon="create-outline"
      title="Discard your changes?"
      message={message}
      onClose={closeDialog}
      actions={
        <DialogChoice
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => {
            closeDialog();
            navigation.dispatch(blockedAction);
          }}
          onCancel={closeDialog}
        />
      }
    />
  );
}
