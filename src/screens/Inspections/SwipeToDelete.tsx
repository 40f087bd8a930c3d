import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { PRESSED_OPACITY, radius, space } from '../../theme/metrics';
import { MAX_CONFINED_FONT_SCALE } from '../../theme/textStyles';
import { usePalette } from '../../theme/usePalette';

interface SwipeToDeleteProps {
  readonly children: ReactNode;
  readonly onDelete: () => void;
}

/** Screen readers use the row's own accessibility action instead. */
export function SwipeToDelete({
  children,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  const palette = usePalette();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          <Pressable
            testID="swipe-delete"
            onPress={() => {
              swipeable.close();
              onDelete();
            }}
            style={({ pressed }) => [
              styles.action,
              { backgroundColor: palette.error },
              pressed && styles.pressed,
            ]}
          >
            <Icon name="trash-outline" size={24} color="surface" />
            <Typography
              variant="detailStrong"
              color="surface"
              maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
            >
              Delete
            </Typography>
          </Pressable>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  // The 1-point inset keeps the action from showing at the card's corners.
  actions: { flexDirection: 'row', padding: 1, paddingLeft: space.sm },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    width: 88,
    borderRadius: radius.card,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
