import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStores } from '../hooks/useAppStores';
import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** Draws the current toast. Touches pass through it. */
export const ToastView = observer(function ToastView(): ReactElement | null {
  const palette = usePalette();
  const toast = useAppStores().toasts.current;
  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.toast, { backgroundColor: palette.inverseSurface }]}>
      <Icon
        name={
          toast.kind === 'success'
            ? 'checkmark-circle-outline'
            : 'alert-circle-outline'
        }
        color="onInverseSurface"
      />
      <Typography variant="detailStrong" color="onInverseSurface">
        {toast.message}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    pointerEvents: 'none',
  },
});
