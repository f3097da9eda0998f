import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Caption } from './text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={isDisabled ? 'outline' : color} size={24} />
      {badgeCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.action }]}>
          <Caption isBold color="onAction" allowFontScaling={false}>
            {badgeCount}
          </Caption>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 0,
    right: -SPACING.xs,
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
  },
});
