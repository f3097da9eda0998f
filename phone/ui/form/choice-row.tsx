import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon.tsx';
import { Stack } from '../layout.tsx';
import { Caption, Text } from '../text.tsx';
import { RADII, SPACING, useTheme } from '../theme.ts';
import { Touchable } from '../touchable.tsx';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A checkbox or radio button whose label is part of its target. */
export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  isDisabled,
  onPress,
}: ChoiceRowProps): ReactNode {
  const { colors } = useTheme();
  const indicatorStyle = {
    borderRadius: role === 'radio' ? RADII.round : 6,
    borderColor: isChecked ? colors.action : colors.outline,
    backgroundColor: isChecked ? colors.action : colors.card,
  };
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.indicator, indicatorStyle]}>
        {isChecked && <Icon icon={Check} color="onAction" size={16} />}
      </View>
      <Stack gap="none" flex={1}>
        <Text color={isDisabled ? 'muted' : 'text'}>{label}</Text>
        {description !== undefined && <Caption>{description}</Caption>}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  indicator: {
    width: 24,
    height: 24,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
