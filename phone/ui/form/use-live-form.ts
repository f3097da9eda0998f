import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

interface LiveFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** The field that shows the schema's cross-field problem. Any change revalidates it. */
  dependentField?: NoInfer<FieldPath<Input>>;
}

export interface LiveForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  schema: z.ZodType<Output, Input>;
}

/** A form with no submit step, which validates on every change. */
export function useLiveForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  dependentField,
}: LiveFormOptions<Input, Output>): LiveForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onChange',
  });
  const { subscribe, trigger } = form;

  // defaultValues can come from route parameters, so they can be invalid.
  useEffect(() => void trigger(), [trigger]);

  useEffect(() => {
    if (dependentField === undefined) return;
    return subscribe({ formState: { values: true }, callback: () => void trigger(dependentField) });
  }, [dependentField, subscribe, trigger]);

  return { ...form, schema };
}

/** Returns undefined while any field is invalid. Only the calling component renders per keystroke. */
export function useParsedValues<Input extends FieldValues, Output>({
  control,
  schema,
}: LiveForm<Input, Output>): Output | undefined {
  return schema.safeParse(useWatch({ control })).data;
}
