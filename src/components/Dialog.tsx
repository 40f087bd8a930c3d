import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useIsPressDelayOver } from '../hooks/useIsPressDelayOver';
import { radius, space } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { usePalette } from '../theme/usePalette';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

export const DIALOG_MARGIN = space.md;
export const DIALOG_PADDING = 20;

export interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Centered above the title and message, where the screen has room. */
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Scrolls with the title and the message. */
  readonly children?: ReactNode;
  /** Content that scrolls by itself, between the title and the actions. */
  readonly list?: ReactNode;
  readonly actions: ReactNode;
  /** Called for the back button and for a tap outside the dialog. */
  readonly onClose?: () => void;
}

/** A panel at the bottom of the screen, shown for as long as it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone = 'accent',
  children,
  list,
  actions,
  onClose,
}: DialogProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isPressDelayOver = useIsPressDelayOver(true);
  const isNarrow = useIsNarrow();
  const isCentered = icon !== undefined && !isNarrow;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <Pressable
        aria-hidden
        focusable={false}
        disabled={!isPressDelayOver}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: palette.surface,
              marginTop: insets.top + space.md,
              marginBottom: Math.max(insets.bottom, space.md),
            },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={list ? styles.fixedBody : styles.shrinkingBody}
            contentContainerStyle={styles.content}
          >
            {isCentered && (
              <View style={styles.icon}>
                <IconTile icon={icon} tone={tone} size={60} />
              </View>
            )}
            <Typography
              role="heading"
              variant={isCentered ? 'title' : 'heading'}
              isCentered={isCentered}
            >
              {title}
            </Typography>
            {message !== undefined && (
              <Typography color="textSecondary" isCentered={isCentered}>
                {message}
              </Typography>
            )}
            {children && <View style={styles.children}>{children}</View>}
          </ScrollView>
          {list}
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    gap: space.lg,
    marginHorizontal: DIALOG_MARGIN,
    paddingTop: DIALOG_PADDING,
    paddingBottom: space.lg,
    borderRadius: radius.dialog,
  },
  fixedBody: { flexGrow: 0, flexShrink: 0 },
  shrinkingBody: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.sm, paddingHorizontal: DIALOG_PADDING },
  icon: { alignItems: 'center', marginVertical: space.xs },
  children: { marginTop: space.sm },
  actions: { gap: space.sm, paddingHorizontal: DIALOG_PADDING },
});
