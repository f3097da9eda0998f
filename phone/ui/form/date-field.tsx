import { readDate } from '@app/core/typed-input.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './text-field.tsx';

/** The number pad has no slash, so one is inserted before the first digit of month and year. */
function insertDateSeparator(text: string): string {
  return text.replace(/^(\d{2})([01])$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d)$/, '$1/$2');
}

/** Echoes the parsed date with its month name, where a swapped day and month is easy to see. */
export function DateField({ hint, onChange, ...props }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const reading = readDate(props.value ?? '');
  return (
    <TextField
      inputMode="numeric"
      placeholder={t('datePlaceholder')}
      hint={reading.ok ? t('readAsDay', { day: reading.value }) : hint}
      onChange={(text) => onChange(insertDateSeparator(text))}
      {...props}
    />
  );
}
