import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { MessagePage } from '../../components/MessagePage';
import { Typography } from '../../components/Typography';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { SnapshotsIllustration } from './SnapshotsIllustration';

export function FirstLaunchPage({
  onCreate,
}: {
  readonly onCreate: () => void;
}): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <MessagePage
      illustration={<SnapshotsIllustration />}
      title="No inspections yet"
      message="Photograph a home, a car or a parcel as you found it. Each photo gets the exact time, and one tap makes the PDF."
    >
      <ActionButton label="New inspection" icon="add" onPress={onCreate} />
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={14} color="textSecondary" />
        <Typography
          variant={isNarrow ? 'caption' : 'detail'}
          color="textSecondary"
        >
          No account. Everything stays on this phone.
        </Typography>
      </View>
    </MessagePage>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
