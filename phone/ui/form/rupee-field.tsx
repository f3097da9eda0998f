import { groupDigits } from '@app/core/money.ts';
import { readRupees } from '@app/core/typed-input.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './text-field.tsx';

/** Echoes the parsed amount with lakh grouping, where a missing zero is easy to see. */
export function RupeeField({ hint, ...props }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const reading = readRupees(props.value ?? '');
  const hasEcho = reading.ok && groupDigits(reading.value) !== props.value;
  return (
    <TextField
      prefix="₹"
      inputMode="decimal"
      hint={hasEcho ? t('readAsRupees', { amount: reading.value }) : hint}
      {...props}
    />
  );
}
