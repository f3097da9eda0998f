import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../icon.tsx';
import { ListRow } from '../list-row.tsx';
import { RADII, useTheme } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import type { CheckboxProps } from './checkbox.tsx';

export interface SwitchRowProps extends Omit<CheckboxProps, 'error'> {
  icon?: IconComponent;
}

/** The whole row is the switch, so that it is one full-size target with one label. */
export function SwitchRow({
  label,
  hint,
  icon,
  value = false,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        {
          alignItems: value ? 'flex-end' : 'flex-start',
          backgroundColor: value ? colors.action : colors.outline,
          opacity: isDisabled ? 0.4 : 1,
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onAction }]}>
        {value && <Icon icon={Check} color="action" size={14} />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} icon={icon} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADII.round },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
