import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useOpenedInspection } from '../../hooks/useOpenedInspection';
import type { StackScreenProps } from '../../navigation/routes';
import { PhotoViewer } from './PhotoViewer';

export const PhotoDetailScreen = observer(function PhotoDetailScreen({
  route: { params },
}: StackScreenProps<'PhotoDetail'>): ReactElement {
  const opened = useOpenedInspection(params.inspectionId);
  return opened ? (
    <PhotoViewer {...opened} initialPhotoId={params.photoId} />
  ) : (
    <ScreenFrame />
  );
});
