import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface NoticeProps {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly action?: ReactNode;
}

/** A message that stays on the screen for as long as it applies. */
export function Notice({
  tone,
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: palette[container] }]}>
      <Icon name={icon} color={content} />
      <View style={styles.text}>
        <Typography variant="bodyStrong" color={content}>
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="detail">{message}</Typography>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginTop: space.sm },
});
