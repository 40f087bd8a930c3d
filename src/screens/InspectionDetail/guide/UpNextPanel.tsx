import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { rowStyles } from '../../../components/rowStyles';
import { Typography } from '../../../components/Typography';
import { space } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';

interface UpNextPanelProps {
  readonly position: string;
  readonly title: string;
  readonly description: string;
  readonly captureButton: ReactNode;
  readonly onSkip: () => void;
}

/** Its buttons are aligned to the top, so they stay put from step to step. */
export function UpNextPanel({
  position,
  title,
  description,
  captureButton,
  onSkip,
}: UpNextPanelProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.panel, { backgroundColor: palette.primaryContainer }]}>
      <View style={[rowStyles.content, styles.text]}>
        <Typography variant="detailStrong" color="onPrimaryContainer">
          {`Up next · ${position}`}
        </Typography>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="detail">{description}</Typography>
      </View>
      <View style={styles.buttons}>
        {captureButton}
        <ActionButton
          label="Skip"
          appearance="link"
          isCompact
          onPress={onSkip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: 14,
  },
  text: { gap: 2, paddingBottom: space.md },
  buttons: { alignItems: 'center' },
});
