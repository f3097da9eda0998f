import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button.tsx';
import { Row } from './layout.tsx';
import { Heading } from './text.tsx';
import { MAX_CONTENT_WIDTH, RADII, SPACING, useTheme } from './theme.ts';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called by the close button, a tap outside and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
}

export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // By default, an iPhone held sideways rotates to portrait for a modal.
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xxl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Heading variant="title">{title}</Heading>
            <IconButton icon={X} color="muted" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
