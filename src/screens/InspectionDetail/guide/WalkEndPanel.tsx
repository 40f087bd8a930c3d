import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { Icon } from '../../../components/Icon';
import { rowStyles } from '../../../components/rowStyles';
import { Typography } from '../../../components/Typography';
import { space } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';
import { formatCount } from '../../../utils/quantityFormat';

interface WalkEndPanelProps {
  readonly stepNoun: 'tip' | 'photo';
  readonly completionMessage: string;
  readonly skippedCount: number;
  readonly onRevisit: () => void;
  readonly onOpenReport: () => void;
}

export function WalkEndPanel({
  stepNoun,
  completionMessage,
  skippedCount,
  onRevisit,
  onOpenReport,
}: WalkEndPanelProps): ReactElement {
  const palette = usePalette();
  const isComplete = skippedCount === 0;
  return (
    <View style={[styles.panel, { backgroundColor: palette.successContainer }]}>
      <View style={styles.summary}>
        <Icon
          name={isComplete ? 'checkmark-done' : 'flag-outline'}
          size={26}
          color="success"
        />
        <View style={rowStyles.content}>
          <Typography variant="heading" color="success">
            {isComplete ? 'All done' : 'End of the list'}
          </Typography>
          <Typography variant="detail">
            {isComplete
              ? completionMessage
              : `You skipped ${formatCount(skippedCount, stepNoun)}.`}
          </Typography>
        </View>
      </View>
      <ButtonRow>
        {!isComplete && (
          <ActionButton
            label="Show skipped"
            appearance="outline"
            isCompact
            onPress={onRevisit}
          />
        )}
        <ActionButton label="Go to report" isCompact onPress={onOpenReport} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
