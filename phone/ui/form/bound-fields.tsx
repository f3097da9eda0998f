// Each control bound to react-hook-form: `<FormTextField control={form.control} name="pan" … />`.
import type { ComponentType, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useProblemText } from '../../api/use-error-text.ts';
import { Checkbox } from './checkbox.tsx';
import { ChoiceChips } from './choice-chips.tsx';
import { DateField } from './date-field.tsx';
import { RadioGroup, type OptionValue } from './radio-group.tsx';
import { RupeeField } from './rupee-field.tsx';
import { Select } from './select.tsx';
import { SliderField } from './slider-field.tsx';
import { SwitchRow } from './switch-row.tsx';
import { TextField } from './text-field.tsx';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundField<Props> = <Values extends FieldValues, Output>(
  props: Binding<Values, Output> & Omit<Props, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>,
) => ReactNode;

function bindField<Props extends object>(Component: ComponentType<Props>): BoundField<Props> {
  return function FormField({ control, name, ...ownProps }) {
    const getProblemText = useProblemText();
    const { field, fieldState } = useController({ control, name });
    const { name: _name, ...fieldProps } = field;
    const problem = fieldState.error?.message;
    const error = problem === undefined ? undefined : getProblemText(problem);
    return <Component {...({ ...ownProps, ...fieldProps, error } as Props)} />;
  };
}

export const FormTextField = bindField(TextField);
export const FormRupeeField = bindField(RupeeField);
export const FormDateField = bindField(DateField);
export const FormSliderField = bindField(SliderField);
export const FormCheckbox = bindField(Checkbox);
export const FormSwitchRow = bindField(SwitchRow);
export const FormRadioGroup = bindField(RadioGroup<OptionValue>);
export const FormChoiceChips = bindField(ChoiceChips<OptionValue>);
export const FormSelect = bindField(Select<OptionValue>);
