import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { formatScreenTimestamp } from '../../utils/timestampFormat';

const TICK_MILLISECONDS = 1000;

/** The current time as a photo would show it. */
export const LiveTimestamp = observer(function LiveTimestamp(): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const { device, preferences } = useAppStores();
  const [now, setNow] = useState(() => device.readCurrentTimestamp());
  useEffect(() => {
    const timer = setInterval(
      () => setNow(device.readCurrentTimestamp()),
      TICK_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, [device]);
  return (
    <View style={[styles.display, { backgroundColor: palette.photoBackdrop }]}>
      <Typography
        variant={isNarrow ? 'monoCaption' : 'monoBody'}
        color="timestamp"
        isCentered
      >
        {formatScreenTimestamp(now, preferences.settings)}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  display: { paddingHorizontal: space.sm, paddingVertical: 18 },
});
