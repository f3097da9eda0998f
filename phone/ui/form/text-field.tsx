import type { ReactNode } from 'react';
import { Field } from './field.tsx';
import { Input, type InputProps } from './input.tsx';

export interface TextFieldProps extends Omit<InputProps, 'onChange' | 'onChangeText'> {
  value: string | undefined;
  onChange: (text: string) => void;
}

export function TextField({ value = '', onChange, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      {/* iOS moves a multiline input above the keyboard only if it does not scroll itself. */}
      <Input value={value} onChangeText={onChange} scrollEnabled={!props.multiline} {...props} />
    </Field>
  );
}

/** Keypad and autofill props for each kind of text. No `maxLength`: it would cut a pasted value. */
export const INPUT_PRESETS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  mobile: {
    inputMode: 'tel',
    autoComplete: 'tel-national',
    textContentType: 'telephoneNumber',
    prefix: '+91',
  },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  pan: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false },
  pincode: { inputMode: 'numeric', autoComplete: 'postal-code' },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const satisfies Record<string, Partial<InputProps>>;
