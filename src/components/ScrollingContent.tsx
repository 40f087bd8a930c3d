import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  type StyleProp,
  StyleSheet,
  View,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/metrics';

/** A field passes its view when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<
  ((field: ViewInstance | null) => void) | null
>(null);

interface ScrollingContentProps {
  readonly children: ReactNode;
  /** Set on a screen without a footer, to end clear of the home bar. */
  readonly reachesHomeBar?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Scrolls its children, and keeps the focused field above the keyboard. */
export function ScrollingContent({
  children,
  reachesHomeBar = false,
  style,
}: ScrollingContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const focusedField = useRef<ViewInstance | null>(null);
  const viewportHeight = useRef(0);

  const revealFocusedField = useCallback(() => {
    if (!content.current) {
      return;
    }
    focusedField.current?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + space.md - viewportHeight.current;
        scrollView.current?.scrollTo({ y: Math.max(0, y) });
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (field: ViewInstance | null) => {
      focusedField.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={reachesHomeBar && { paddingBottom: insets.bottom }}
      onContentSizeChange={revealFocusedField}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
