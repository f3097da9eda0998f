import { ApiError } from '@app/core/api/errors.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Receives the parsed values. A rejection is shown and leaves the input as typed. */
  onSubmit: (values: Output) => unknown;
}

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** The last rejection of `onSubmit` that belongs to no field. */
  submitError: unknown;
  /** The last submit was refused, and a field still shows why. */
  hasFieldErrors: boolean;
  /** False during and after a successful submit, so that `onSubmit` can navigate. */
  hasUnsavedInput: boolean;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  Submission;

/** A react-hook-form form that validates with the same schema as the server. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const [submitError, setSubmitError] = useState<unknown>();
  const { errors, isDirty, isSubmitted, isSubmitting, isSubmitSuccessful } = form.formState;

  function showRejection(error: unknown): void {
    const fieldProblems = Object.entries((error instanceof ApiError && error.fields) || {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of fieldProblems) {
      form.setError(name as FieldPath<Input>, { message }, { shouldFocus: true });
    }
    if (fieldProblems.length === 0) setSubmitError(error);
  }

  function submit(): void {
    if (isSubmitting) return;
    setSubmitError(undefined);
    form
      .handleSubmit((values) => onSubmit(values))()
      .catch(showRejection);
  }

  return {
    ...form,
    submit,
    isSubmitting,
    submitError,
    hasFieldErrors: isSubmitted && Object.keys(errors).length > 0,
    hasUnsavedInput: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
