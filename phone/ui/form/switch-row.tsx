import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import type { IconComponent } from '../icon.tsx';
import { Row } from '../layout.tsx';
import { ListRow } from '../list-row.tsx';
import { useTheme } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import type { CheckboxProps } from './checkbox.tsx';

export interface SwitchRowProps extends Omit<CheckboxProps, 'error'> {
  icon?: IconComponent;
}

export function SwitchRow({
  label,
  hint,
  icon,
  value = false,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row>
      {/* Widens the touch target only. Screen readers use the switch itself. */}
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={{ flex: 1 }}
      >
        <ListRow title={label} subtitle={hint} icon={icon} />
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.outline, true: colors.action }}
        thumbColor={colors.switchThumb}
      />
    </Row>
  );
}
