import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../../ui/index.ts';

/** A centred message for when no navigator, and so no `Screen`, is available. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
});
