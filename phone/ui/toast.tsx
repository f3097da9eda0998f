import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { useErrorText } from '../api/use-error-text.ts';
import {
  DARK_THEME,
  FONTS,
  HEADER_HEIGHT,
  LIGHT_THEME,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  TYPE_SCALE,
  useTheme,
} from './theme.ts';

/** Mounted once, at the root. Toasts appear under the header, clear of Back and the keyboard. */
export function ToastHost(): ReactNode {
  // The opposite theme sets a toast apart from the card under it.
  const { colors, isDark } = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      position="top-center"
      offset={insets.top + HEADER_HEIGHT}
      visibleToasts={1}
      toastOptions={{
        style: {
          minHeight: MIN_TARGET_SIZE,
          paddingVertical: SPACING.sm,
          borderRadius: RADII.control,
          backgroundColor: colors.card,
        },
        textContainerStyle: {
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'center',
          justifyContent: 'space-between',
          columnGap: SPACING.md,
        },
        titleStyle: { ...TYPE_SCALE.body, flexShrink: 1, fontWeight: 'normal', color: colors.text },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: {
          minHeight: MIN_TARGET_SIZE,
          justifyContent: 'center',
          paddingHorizontal: SPACING.sm,
          borderWidth: 0,
          backgroundColor: colors.card,
        },
        actionButtonTextStyle: {
          ...TYPE_SCALE.body,
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          color: colors.action,
        },
      }}
    />
  );
}

/** Confirms a finished action, optionally with one follow-up such as Undo. */
export function showToast(message: string, action?: { label: string; onPress: () => void }): void {
  const toastId = toast.success(message, {
    action: action && {
      label: action.label,
      onClick: () => {
        toast.dismiss(toastId);
        action.onPress();
      },
    },
  });
}

/** Returns an `onError` handler for a mutation that has no room for an `ErrorBanner`. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return (error) => void toast.error(getErrorText(error));
}
