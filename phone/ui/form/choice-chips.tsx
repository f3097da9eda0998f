import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../icon.tsx';
import { Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { useTheme } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { Field, useControlStyle } from './field.tsx';
import type { ChoiceProps, OptionValue } from './radio-group.tsx';

/** A question with a few short answers side by side, such as Yes and No. */
export function ChoiceChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value>): ReactNode {
  const { colors, tints } = useTheme();
  const controlStyle = useControlStyle({
    hasError: fieldProps.error !== undefined,
    isFocused: false,
  });
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" canWrap>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[
                controlStyle,
                { flexGrow: 1, justifyContent: 'center' },
                { minWidth: `${93 / options.length}%`, maxWidth: '100%' },
                isChecked && { borderColor: colors.action, backgroundColor: tints.action },
              ]}
            >
              {isChecked && <Icon icon={Check} color="action" size={16} />}
              <Text isBold={isChecked} color={isChecked ? 'action' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}
