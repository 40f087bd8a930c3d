import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useIsPressDelayOver } from '../hooks/useIsPressDelayOver';
import { useSingleFlight } from '../hooks/useSingleFlight';
import {
  BUTTON_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../theme/metrics';
import type { ColorRole } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

interface ButtonColors {
  readonly content: ColorRole;
  readonly fill?: ColorRole;
  readonly border?: ColorRole;
}

const APPEARANCES = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outline: { content: 'text', border: 'outline' },
  muted: { content: 'text', fill: 'surfaceMuted' },
  plain: { content: 'text' },
  link: { content: 'onPrimaryContainer' },
  danger: { content: 'surface', fill: 'error' },
  dangerOutline: { content: 'error', border: 'outline' },
  dangerPlain: { content: 'error' },
} satisfies Record<string, ButtonColors>;

export type ButtonAppearance = keyof typeof APPEARANCES;

interface ActionButtonProps {
  readonly label: string;
  /** While a returned promise is pending, further presses are ignored. */
  readonly onPress: () => unknown;
  readonly appearance?: ButtonAppearance;
  readonly icon?: IconName;
  readonly isCompact?: boolean;
  readonly isDisabled?: boolean;
  readonly isLoading?: boolean;
  /** Set on a button that can appear where the user has just tapped. */
  readonly hasPressDelay?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  appearance = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  hasPressDelay = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const isPressDelayOver = useIsPressDelayOver(hasPressDelay);
  const { isRunning, runAction } = useSingleFlight(onPress);
  const { content, fill, border }: ButtonColors = APPEARANCES[appearance];
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isRunning || isLoading}
      disabled={isDisabled || !isPressDelayOver}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: palette[fill] },
        border && [styles.bordered, { borderColor: palette[border] }],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 17 : 20} color={content} />
      )}
      <Typography
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={content}
        isCentered
      >
        {label}
      </Typography>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
  bordered: { borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
