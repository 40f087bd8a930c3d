import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Thumbnail } from '../../components/Thumbnail';
import { ToggleRow } from '../../components/ToggleRow';
import { findTip } from '../../data/tipCatalog';
import { useAppStores } from '../../hooks/useAppStores';
import type { OpenedInspection } from '../../hooks/useOpenedInspection';
import { findBaselinePhoto } from '../../models/pairing';
import {
  getCaptureTimestamp,
  type Photo,
  type PhotoAnnotation,
} from '../../models/photo';
import type { StackNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { formatScreenTimestamp } from '../../utils/timestampFormat';
import { PairingChooser } from './PairingChooser';
import { TipChooser } from './TipChooser';

interface PhotoAnnotationsProps extends OpenedInspection {
  readonly photo: Photo;
}

/** A photo's tip, damage mark and pairing. */
export const PhotoAnnotations = observer(function PhotoAnnotations({
  photo,
  inspection,
  baselinePhotos,
}: PhotoAnnotationsProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { photos, preferences } = useAppStores();
  const [chooser, setChooser] = useState<'tip' | 'pairing' | null>(null);
  const baselinePhoto = findBaselinePhoto(photo, baselinePhotos);

  function annotatePhoto(annotation: PhotoAnnotation): void {
    setChooser(null);
    void photos.annotatePhoto(photo, annotation);
  }

  function describePairing(): string {
    if (baselinePhoto) {
      return formatScreenTimestamp(getCaptureTimestamp(baselinePhoto), {
        ...preferences.settings,
        showOffset: false,
      });
    }
    return photo.baselinePhotoId === null
      ? 'Not paired'
      : 'No longer available';
  }

  return (
    <>
      <Card>
        {inspection.type !== 'general' && (
          <LinkRow
            label="Tip"
            value={findTip(photo.tipId)?.text ?? 'No tip'}
            onPress={() => setChooser('tip')}
          />
        )}
        <ToggleRow
          label="Mark as damage"
          isOn={photo.isDamage}
          onChange={(isDamage) => annotatePhoto({ isDamage })}
        />
        {inspection.baselineInspectionId !== null && (
          <LinkRow
            label="Earlier photo"
            value={describePairing()}
            leading={
              baselinePhoto && (
                <Thumbnail photo={baselinePhoto} size={MIN_TOUCH_SIZE} />
              )
            }
            onPress={() => setChooser('pairing')}
          />
        )}
        {baselinePhoto && (
          <ActionButton
            label="Compare"
            icon="copy-outline"
            appearance="link"
            onPress={() =>
              navigation.navigate('Compare', {
                inspectionId: inspection.id,
                photoId: photo.id,
              })
            }
          />
        )}
      </Card>
      {chooser === 'tip' && (
        <TipChooser
          type={inspection.type}
          selectedTipId={photo.tipId}
          onChoose={(tipId) => annotatePhoto({ tipId })}
          onClose={() => setChooser(null)}
        />
      )}
      {chooser === 'pairing' && (
        <PairingChooser
          baselinePhotos={baselinePhotos}
          selectedPhotoId={photo.baselinePhotoId}
          onChoose={(baselinePhotoId) => annotatePhoto({ baselinePhotoId })}
          onClose={() => setChooser(null)}
        />
      )}
    </>
  );
});
