import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_TIMING, radius } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { rowStyles } from './rowStyles';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  readonly label: string;
  readonly description?: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/**
 * A switch whose whole row is the touch target. It moves only when `isOn`
 * changes, so it never shows a value that failed to save.
 */
export function ToggleRow({
  label,
  description,
  isOn,
  onChange,
}: ToggleRowProps): ReactElement {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, ANIMATION_TIMING) },
    ],
  }));
  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <View style={rowStyles.content}>
        <Typography variant="bodyStrong">{label}</Typography>
        {description !== undefined && (
          <Typography variant="detail" color="textSecondary">
            {description}
          </Typography>
        )}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? palette.success : palette.outline },
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: palette.thumb }, thumbStyle]}
        />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
