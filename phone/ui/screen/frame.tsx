import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../icon-button.tsx';
import { Row, Stack } from '../layout.tsx';
import { Heading } from '../text.tsx';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, SPACING, useTheme } from '../theme.ts';
import { OfflineBanner, type OfflineBannerProps } from './offline-banner.tsx';

export interface FrameProps extends OfflineBannerProps {
  title: string;
  /** Only a `pushed` screen has a back button. The tab bar covers a `tab`'s bottom inset. */
  kind?: 'pushed' | 'tab' | 'root';
  headerAction?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that makes no request. */
  hasOfflineBanner?: boolean;
  children: ReactNode;
}

/** A screen opened by a deep link has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Frame({
  title,
  kind = 'pushed',
  headerAction,
  footer,
  hasOfflineBanner = true,
  children,
  ...bannerProps
}: FrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'tab' ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <View style={[styles.column, safeAreaStyle]}>
        <Row gap="none" style={styles.header}>
          {kind === 'pushed' && (
            <IconButton icon={ArrowLeft} label={t('back')} onPress={navigateBack} />
          )}
          <Heading
            level={1}
            variant="title"
            numberOfLines={2}
            style={[styles.title, kind !== 'pushed' && { marginLeft: SPACING.md }]}
          >
            {title}
          </Heading>
          {headerAction}
        </Row>
        {hasOfflineBanner && <OfflineBanner {...bannerProps} />}
        {children}
        {Boolean(footer) && (
          <Stack gap="sm" style={[styles.footer, { borderTopColor: colors.line }]}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: HEADER_HEIGHT,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1, marginRight: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderTopWidth: 1 },
});
