import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { MAX_CONFINED_FONT_SCALE } from '../theme/textStyles';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  readonly label: string;
  readonly tone: Tone;
  readonly icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[container] }]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <Typography
        variant="captionStrong"
        color={content}
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
