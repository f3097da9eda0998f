import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { useErrorText } from '../api/use-error-text.ts';
import { FONTS, HEADER_HEIGHT, MIN_TARGET_SIZE, RADII, TYPE_SCALE, useTheme } from './theme.ts';

/** Mounted once, at the root. Toasts appear under the header, clear of Back and the keyboard. */
export function ToastHost(): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      position="top-center"
      offset={insets.top + HEADER_HEIGHT}
      visibleToasts={1}
      toastOptions={{
        style: {
          backgroundColor: colors.card,
          borderColor: colors.line,
          borderWidth: 1,
          borderRadius: RADII.card,
        },
        titleStyle: { ...TYPE_SCALE.body, fontWeight: 'normal', color: colors.text },
        actionButtonStyle: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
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
