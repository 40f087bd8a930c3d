import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { TimestampStrip } from '../../../components/TimestampStrip';
import { WholePhoto } from '../../../components/WholePhoto';
import { findTip } from '../../../data/tipCatalog';
import type { Photo } from '../../../models/photo';
import { space } from '../../../theme/metrics';
import { UpNextPanel } from './UpNextPanel';

/** The height that the rest of the screen needs to keep Retake in view. */
const RESERVED_HEIGHT = 470;
const MIN_PHOTO_HEIGHT = 140;

interface NextRetakePanelProps {
  readonly baselinePhoto: Photo;
  readonly photoNumber: number;
  readonly onRetake: () => void;
  readonly onSkip: () => void;
}

export function NextRetakePanel({
  baselinePhoto,
  photoNumber,
  onRetake,
  onSkip,
}: NextRetakePanelProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const photoHeight = Math.max(
    MIN_PHOTO_HEIGHT,
    Math.min((width - 2 * space.lg) * 0.75, height - RESERVED_HEIGHT),
  );
  const tip = findTip(baselinePhoto.tipId);
  return (
    <View>
      <View style={{ height: photoHeight }}>
        <WholePhoto
          key={baselinePhoto.id}
          photo={baselinePhoto}
          label="Earlier photo to retake"
        />
      </View>
      <TimestampStrip label="Before" photo={baselinePhoto} />
      <UpNextPanel
        position={`photo ${photoNumber}`}
        title={tip?.text ?? 'Same spot, same angle'}
        description={baselinePhoto.caption ?? 'Stand where this was taken.'}
        captureButton={
          <ActionButton
            label="Retake"
            icon="camera-outline"
            onPress={onRetake}
          />
        }
        onSkip={onSkip}
      />
    </View>
  );
}
