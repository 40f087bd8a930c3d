import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CompletionMark } from '../../components/CompletionMark';
import { Dialog, DIALOG_PADDING } from '../../components/Dialog';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { getTipCoverage, groupCoverageByArea } from '../../data/tipCoverage';
import type { InspectionType } from '../../models/inspection';
import { space } from '../../theme/metrics';
import { ChooserActions } from './ChooserActions';

interface TipChooserProps {
  readonly type: InspectionType;
  readonly selectedTipId: string | null;
  readonly onChoose: (tipId: string | null) => void;
  readonly onClose: () => void;
}

export function TipChooser({
  type,
  selectedTipId,
  onChoose,
  onClose,
}: TipChooserProps): ReactElement {
  const areas = groupCoverageByArea(getTipCoverage(type, []));
  return (
    <Dialog
      title="Which tip does this photo show?"
      onClose={onClose}
      list={
        <ScrollView style={styles.list} contentContainerStyle={styles.content}>
          {areas.map(({ area, tips }) => (
            <View key={area} role="radiogroup" aria-label={area}>
              <Typography variant="detailStrong" color="textSecondary">
                {area}
              </Typography>
              {tips.map(({ tip }) => (
                <TouchTarget
                  key={tip.id}
                  role="radio"
                  aria-label={tip.text}
                  aria-checked={tip.id === selectedTipId}
                  onPress={() => onChoose(tip.id)}
                  style={styles.option}
                >
                  <CompletionMark
                    isComplete={tip.id === selectedTipId}
                    size={22}
                  />
                  <Typography>{tip.text}</Typography>
                </TouchTarget>
              ))}
            </View>
          ))}
        </ScrollView>
      }
      actions={
        <ChooserActions
          clearLabel="Clear tip"
          hasSelection={selectedTipId !== null}
          onClear={() => onChoose(null)}
          onClose={onClose}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: DIALOG_PADDING },
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
