import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { InspectionDeletionButton } from '../../components/InspectionDeletionButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStores } from '../../hooks/useAppStores';
import { useOpenedInspection } from '../../hooks/useOpenedInspection';
import type { StackScreenProps } from '../../navigation/routes';
import { InspectionForm } from './InspectionForm';

export const EditInspectionScreen = observer(function EditInspectionScreen({
  navigation,
  route,
}: StackScreenProps<'EditInspection'>): ReactElement {
  const { inspections } = useAppStores();
  const inspection = useOpenedInspection(route.params.inspectionId)?.inspection;
  if (!inspection) {
    return <ScreenFrame />;
  }
  const { id, type, title, locationLabel, note } = inspection;
  return (
    <InspectionForm
      type={type}
      initialText={{
        title,
        locationLabel: locationLabel ?? '',
        note: note ?? '',
      }}
      submitLabel="Save"
      saveText={async (text) =>
        (await inspections.editInspection(id, text)) ? id : null
      }
      onSaved={() => navigation.goBack()}
      trailer={<InspectionDeletionButton inspection={inspection} />}
    />
  );
});
