import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** Fills the space of a photo that cannot be shown. */
export function PhotoPlaceholder({
  message,
}: {
  readonly message: string;
}): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.placeholder, { backgroundColor: palette.surfaceMuted }]}
    >
      <Icon name="image-outline" size={40} color="textSecondary" />
      <Typography color="textSecondary" isCentered>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
});
