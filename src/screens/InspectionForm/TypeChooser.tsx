import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { INSPECTION_TYPE_ICONS } from '../../components/inspectionTypeIcons';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { getTips } from '../../data/tipCatalog';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import {
  INSPECTION_TYPE_LABELS,
  type InspectionType,
  inspectionTypeSchema,
} from '../../models/inspection';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { formatCount } from '../../utils/quantityFormat';

const QUESTION = 'What are you documenting?';

interface TypeChooserProps {
  readonly selectedType: InspectionType;
  readonly onChange: (type: InspectionType) => void;
}

export function TypeChooser({
  selectedType,
  onChange,
}: TypeChooserProps): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const selectedColors = {
    backgroundColor: palette.primaryContainer,
    borderColor: palette.onPrimaryContainer,
  };
  const unselectedColors = {
    backgroundColor: palette.surface,
    borderColor: palette.divider,
  };
  return (
    <View style={styles.chooser}>
      <Typography variant="bodyStrong">{QUESTION}</Typography>
      <View
        role="radiogroup"
        aria-label={QUESTION}
        style={isTextLarge ? styles.column : styles.row}
      >
        {inspectionTypeSchema.options.map((type) => {
          const tipCount = getTips(type).length;
          const isSelected = type === selectedType;
          return (
            <TouchTarget
              key={type}
              role="radio"
              aria-label={INSPECTION_TYPE_LABELS[type]}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[
                styles.option,
                !isTextLarge && styles.rowOption,
                isSelected ? selectedColors : unselectedColors,
              ]}
            >
              <Icon name={INSPECTION_TYPE_ICONS[type]} size={28} />
              <View style={styles.name}>
                <Typography variant="detailStrong" isCentered>
                  {INSPECTION_TYPE_LABELS[type].replace('/', '/\n')}
                </Typography>
              </View>
              <Typography variant="caption" color="textSecondary" isCentered>
                {tipCount > 0 ? formatCount(tipCount, 'tip') : 'Free capture'}
              </Typography>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  column: { gap: space.sm },
  option: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.md,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  rowOption: { flex: 1 },
  name: { flexGrow: 1, justifyContent: 'center' },
});
