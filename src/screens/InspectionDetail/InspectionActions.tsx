import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Inspection } from '../../models/inspection';
import type { StackNavigation } from '../../navigation/routes';
import { userMessages } from '../../stores/userMessages';
import { useCaptureActions } from './useCaptureActions';

export const InspectionActions = observer(function InspectionActions({
  inspection,
}: {
  readonly inspection: Inspection;
}): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const isSaving = useAppStores().capture.state.status === 'saving';
  const isNarrow = useIsNarrow();
  const captureActions = useCaptureActions(inspection);
  const isOpen = inspection.status === 'open';
  const isFull = isOpen && !captureActions;
  return (
    <>
      {isFull && (
        <Typography variant="detail" color="textSecondary" isCentered>
          {userMessages.photoLimitReached}
        </Typography>
      )}
      <ButtonRow>
        <ActionButton
          label="Generate report"
          icon={isNarrow && isOpen ? undefined : 'document-text-outline'}
          appearance={captureActions ? 'outline' : 'primary'}
          onPress={() =>
            navigation.navigate('ReportPreview', {
              inspectionId: inspection.id,
            })
          }
        />
        {isOpen && (
          <ActionButton
            label={isSaving ? 'Saving…' : 'Capture'}
            icon="camera-outline"
            appearance={isFull ? 'outline' : 'primary'}
            isDisabled={isFull}
            isLoading={isSaving}
            onPress={() => captureActions?.captureWithoutTip()}
          />
        )}
      </ButtonRow>
    </>
  );
});
