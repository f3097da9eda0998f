import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { RADII, SPACING, useTheme } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import type { ChoiceProps, OptionValue } from './radio-group.tsx';

/** Switches a view or a sort order. `label` reaches screen readers only. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value: selectedValue,
  onChange,
}: Omit<ChoiceProps<Value>, 'hint' | 'error'>): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      canWrap
      style={{ borderRadius: RADII.control, backgroundColor: tints.neutral }}
    >
      {options.map(({ value, label: optionLabel }) => (
        <Touchable
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onChange(value)}
          style={[
            styles.segment,
            { borderColor: tints.neutral, minWidth: `${75 / options.length}%` },
            value === selectedValue && { backgroundColor: colors.selectedSegment },
          ]}
        >
          <Text
            align="center"
            isBold={value === selectedValue}
            color={value === selectedValue ? 'text' : 'muted'}
          >
            {optionLabel}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: SPACING.xs,
    borderRadius: RADII.control,
  },
});
