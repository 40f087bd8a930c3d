import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { rowStyles } from '../../../components/rowStyles';
import { Thumbnail } from '../../../components/Thumbnail';
import { Typography } from '../../../components/Typography';
import type { Photo } from '../../../models/photo';
import type { Tip } from '../../../models/tip';
import { space } from '../../../theme/metrics';

interface OneMoreRowProps {
  readonly photo: Photo;
  readonly tip: Tip;
  readonly onCapture: () => void;
}

/** Offers another photo for the tip of the latest one. */
export function OneMoreRow({
  photo,
  tip,
  onCapture,
}: OneMoreRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Thumbnail photo={photo} size={36} />
      <Typography
        variant="detail"
        color="textSecondary"
        numberOfLines={2}
        style={rowStyles.content}
      >
        {`Last: ${tip.text}`}
      </Typography>
      <ActionButton
        label="One more"
        accessibilityLabel={`One more: ${tip.text}`}
        icon="add"
        appearance="link"
        isCompact
        onPress={onCapture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
});
