import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../api/use-is-online.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** For a label that repeats on the screen. It must contain `label`. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline; the screen's banner gives the reason. */
  requiresNetwork?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAction',
  secondary: 'action',
  danger: 'bad',
  link: 'action',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  requiresNetwork = false,
}: ButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const labelColor = isUnavailable ? 'muted' : LABEL_COLORS[variant];
  const outlineStyle = {
    borderWidth: 1,
    borderColor: isUnavailable ? colors.line : colors[labelColor],
  };
  const variantStyles = {
    primary: { backgroundColor: isUnavailable ? tints.neutral : colors.action },
    secondary: outlineStyle,
    danger: outlineStyle,
    link: { paddingHorizontal: 0 },
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} size={18} />}
      <Text isBold color={labelColor} align={variant === 'link' ? 'left' : 'center'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
