import type { ReactNode } from 'react';
import { Stack } from '../layout.tsx';
import { ChoiceRow } from './choice-row.tsx';
import { FieldMessage, type FieldProps } from './field.tsx';

export interface CheckboxProps extends FieldProps {
  value: boolean | undefined;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  hint,
  error,
  value = false,
  onChange,
  isDisabled,
}: CheckboxProps): ReactNode {
  return (
    <Stack gap="none">
      <ChoiceRow
        role="checkbox"
        label={label}
        description={hint}
        isChecked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
      />
      <FieldMessage error={error} />
    </Stack>
  );
}
