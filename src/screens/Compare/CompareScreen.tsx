import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useOpenedInspection } from '../../hooks/useOpenedInspection';
import type { StackScreenProps } from '../../navigation/routes';
import { PairViewer } from './PairViewer';

export const CompareScreen = observer(function CompareScreen({
  route: { params },
}: StackScreenProps<'Compare'>): ReactElement {
  const opened = useOpenedInspection(params.inspectionId);
  if (!opened) {
    return <ScreenFrame />;
  }
  return (
    <PairViewer
      retakes={opened.photos.filter((photo) => photo.baselinePhotoId !== null)}
      baselinePhotos={opened.baselinePhotos}
      initialPhotoId={params.photoId}
    />
  );
});
