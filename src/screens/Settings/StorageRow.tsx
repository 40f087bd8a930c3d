import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { rowStyles } from '../../components/rowStyles';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { formatByteSize, formatCount } from '../../utils/quantityFormat';

export const StorageRow = observer(function StorageRow(): ReactElement {
  const { device, inspections, reports } = useAppStores();
  const [usedBytes, setUsedBytes] = useState<number | null>(null);
  useEffect(() => {
    void device.measureUsedBytes().then(setUsedBytes);
  }, [device]);
  const photoCount = inspections.newestFirst.reduce(
    (sum, { photoIds }) => sum + photoIds.length,
    0,
  );
  return (
    <View accessible style={rowStyles.row}>
      <View style={rowStyles.content}>
        <Typography variant="bodyStrong">Storage used</Typography>
        <Typography variant="detail" color="textSecondary">
          {`${formatCount(photoCount, 'photo')} · ${formatCount(reports.newestFirst.length, 'report')}`}
        </Typography>
      </View>
      {usedBytes !== null && (
        <Typography>{formatByteSize(usedBytes)}</Typography>
      )}
    </View>
  );
});
