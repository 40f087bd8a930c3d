import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

const LARGE_SIZE = 64;

interface CameraButtonProps {
  readonly label: string;
  readonly isLarge?: boolean;
  readonly onPress: () => void;
}

export function CameraButton({
  label,
  isLarge = false,
  onPress,
}: CameraButtonProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = isLarge ? palette.primary : palette.primaryContainer;
  return (
    <TouchTarget
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isLarge && styles.large, { backgroundColor }]}
    >
      <Icon
        name="camera-outline"
        size={isLarge ? 30 : 22}
        color={isLarge ? 'onPrimary' : 'onPrimaryContainer'}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    borderRadius: radius.button,
  },
  large: { width: LARGE_SIZE, height: LARGE_SIZE, borderRadius: 16 },
});
