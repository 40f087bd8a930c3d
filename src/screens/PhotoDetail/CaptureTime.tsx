import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { getCaptureTimestamp, type Photo } from '../../models/photo';
import { space } from '../../theme/metrics';
import { MAX_CONFINED_FONT_SCALE } from '../../theme/textStyles';
import {
  formatTimeOfDay,
  formatUtcOffset,
  formatWeekdayDate,
} from '../../utils/timestampFormat';

export const CaptureTime = observer(function CaptureTime({
  photo,
}: {
  readonly photo: Photo;
}): ReactElement {
  const { clock24h, showOffset } = useAppStores().preferences.settings;
  const timestamp = getCaptureTimestamp(photo);
  return (
    <View accessible>
      <View style={styles.row}>
        <Typography
          variant="monoDisplay"
          maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
        >
          {formatTimeOfDay(timestamp, { clock24h, showOffset: false })}
        </Typography>
        {showOffset && (
          <Typography variant="monoBody" color="textSecondary">
            {formatUtcOffset(timestamp)}
          </Typography>
        )}
        <View style={styles.spacer} />
        <Badge label="Time locked" tone="success" icon="lock-closed-outline" />
      </View>
      <Typography variant="detail" color="textSecondary">
        {`${formatWeekdayDate(timestamp)} · from this phone's clock`}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  spacer: { flexGrow: 1, marginLeft: -space.sm },
});
