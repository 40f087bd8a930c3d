import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 44,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: palette[container],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
