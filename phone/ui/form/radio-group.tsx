import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from './choice-row.tsx';
import { Field, type FieldProps } from './field.tsx';

export type OptionValue = string | number | boolean;

interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** The radio buttons alone. `label` reaches screen readers only. */
export function RadioList<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function RadioGroup<Value extends OptionValue>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Field {...props}>
      <RadioList {...props} />
    </Field>
  );
}
