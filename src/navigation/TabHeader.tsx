import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Typography } from '../components/Typography';
import { space } from '../theme/metrics';
import { MAX_CONFINED_FONT_SCALE } from '../theme/textStyles';
import type { StackNavigation } from './routes';

export function TabHeader({ title }: { readonly title: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<StackNavigation>();
  return (
    <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
      <Typography
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
      >
        {title}
      </Typography>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: 6,
    paddingBottom: space.xs,
  },
});
