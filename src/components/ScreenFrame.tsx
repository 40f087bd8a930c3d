import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { ToastView } from './ToastView';

interface ScreenFrameProps {
  readonly children?: ReactNode;
  /** The main actions. They stay in view, above the keyboard too. */
  readonly footer?: ReactNode;
  readonly floatingAction?: ReactNode;
}

/**
 * Keeps a screen clear of the keyboard, and shows toasts. Without a footer the
 * content extends under the home bar, and pads its own end.
 */
export function ScreenFrame({
  children,
  footer,
  floatingAction,
}: ScreenFrameProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const footerInset = footer ? insets.bottom : 0;
  const overlayInset = footer || hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The footer's home bar padding can go under the keyboard.
      keyboardVerticalOffset={headerHeight - footerInset}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <View style={styles.fill}>
        {children}
        <View style={[styles.overlay, { bottom: overlayInset + space.md }]}>
          {isFocused && <ToastView />}
          {floatingAction}
        </View>
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: palette.surface,
              borderTopColor: palette.divider,
              paddingBottom: footerInset + space.md,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    gap: space.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
  },
});
