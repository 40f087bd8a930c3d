import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { Notice } from '../../components/Notice';
import { useAppStores } from '../../hooks/useAppStores';
import type { InspectionType } from '../../models/inspection';
import type { StackScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/quantityFormat';
import {
  suggestFollowUpTitle,
  suggestTitle,
} from '../../utils/suggestedTitles';
import { InspectionForm } from './InspectionForm';
import { TypeChooser } from './TypeChooser';

/** Creates an inspection, or a follow-up if the route names a baseline. */
export const NewInspectionScreen = observer(function NewInspectionScreen({
  navigation,
  route,
}: StackScreenProps<'NewInspection'>): ReactElement {
  const { inspections, device } = useAppStores();
  const [now] = useState(() => device.readCurrentTimestamp());
  const [type, setType] = useState<InspectionType>('house');
  const baseline = inspections.findInspection(
    route.params?.baselineInspectionId ?? null,
  );
  return (
    <InspectionForm
      type={baseline?.type ?? type}
      initialText={{
        title: baseline
          ? suggestFollowUpTitle(baseline.title)
          : suggestTitle(type, now),
        locationLabel: baseline?.locationLabel ?? '',
        note: '',
      }}
      isTitleSuggested
      submitLabel="Create"
      saveText={(text) =>
        inspections.createInspection(route.params ?? { type }, text)
      }
      onSaved={(inspectionId) =>
        navigation.replace('InspectionDetail', { inspectionId })
      }
      header={
        baseline ? (
          <Notice
            tone="accent"
            icon="repeat-outline"
            title={`Follow-up of ${baseline.title}`}
            message={`Asfound shows you its ${formatCount(baseline.photoIds.length, 'photo')} one at a time, so you can retake each from the same spot. The earlier inspection stays as it is.`}
          />
        ) : (
          <TypeChooser selectedType={type} onChange={setType} />
        )
      }
    />
  );
});
