import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import { space } from '../../theme/metrics';

export function NoPhotosCard(): ReactElement {
  return (
    <Card>
      <View style={styles.content}>
        <IconTile icon="images-outline" tone="accent" size={56} />
        <Typography variant="bodyStrong">No photos yet</Typography>
        <Typography variant="detail" color="textSecondary" isCentered>
          Tap Capture. Take the whole thing first, then a close-up of each mark.
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
