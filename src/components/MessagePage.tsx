import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { space } from '../theme/metrics';
import { Typography } from './Typography';

interface MessagePageProps {
  readonly illustration: ReactNode;
  readonly title: string;
  readonly message: string;
  readonly children?: ReactNode;
}

/** Fills a screen that has nothing to list, and says what to do next. */
export function MessagePage({
  illustration,
  title,
  message,
  children,
}: MessagePageProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!isTextLarge && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <Typography
        role="heading"
        variant={isTextLarge ? 'heading' : 'title'}
        isCentered
        style={[styles.text, styles.title]}
      >
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered style={styles.text}>
        {message}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  illustration: { alignItems: 'center', marginBottom: space.md },
  text: { flexShrink: 0 },
  title: { paddingHorizontal: space.xl },
  actions: { gap: space.md, marginTop: space.md },
});
