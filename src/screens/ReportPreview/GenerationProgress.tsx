import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { rowStyles } from '../../components/rowStyles';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import type { ReportProgress } from '../../report/reportTypes';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

function describeProgress(progress: ReportProgress | null): string {
  if (progress === null || progress.phase === 'rendering') {
    return 'Laying out the pages';
  }
  const verb = progress.phase === 'preparing' ? 'Checking' : 'Adding';
  return `${verb} photo ${progress.photoNumber} of ${progress.photoCount}`;
}

/** Not a dialog: iOS cannot open the share sheet while one is closing. */
export const GenerationProgress = observer(
  function GenerationProgress(): ReactElement {
    const palette = usePalette();
    const { reportGeneration } = useAppStores();
    return (
      <View style={styles.row}>
        <ActivityIndicator
          aria-label="Creating the report"
          color={palette.onPrimaryContainer}
        />
        <Typography
          variant="bodyStrong"
          style={[rowStyles.content, styles.count]}
        >
          {describeProgress(reportGeneration.progress)}
        </Typography>
        <ActionButton
          label="Cancel"
          hasPressDelay
          appearance="outline"
          onPress={() => reportGeneration.cancelGeneration()}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  count: { fontVariant: ['tabular-nums'] },
});
