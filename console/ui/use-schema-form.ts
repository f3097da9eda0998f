import { ApiError } from '@app/core/api/errors.ts';
import { useForm, type FormErrors, type UseFormReturnType } from '@mantine/form';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SyntheticEvent } from 'react';
import type { z } from 'zod';
import { getProblemMessage } from '../api/messages.ts';

export interface SchemaFormOptions<Values, Output, Result> {
  /** The schema with which the server validates the request. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  onSubmit: (output: Output) => Promise<Result>;
}

interface SchemaForm<Values, Output, Result> {
  form: UseFormReturnType<Values>;
  submission: UseMutationResult<Result, Error, Output>;
  handleSubmit: (event: SyntheticEvent) => void;
}

/** The problem of a list's entry is shown on the list's field. */
function toFormErrors(problems: [path: string, problem: string][]): FormErrors {
  return Object.fromEntries(
    problems
      .toReversed()
      .map(([path, problem]) => [path.replace(/\.\d+$/, ''), getProblemMessage(problem)]),
  );
}

export function useSchemaForm<Values extends object, Output, Result>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Output, Result>): SchemaForm<Values, Output, Result> {
  const form = useForm({ initialValues });
  const submission = useMutation({
    mutationFn: onSubmit,
    onError(error) {
      if (error instanceof ApiError)
        form.setErrors(toFormErrors(Object.entries(error.fields ?? {})));
    },
  });

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    const result = schema.safeParse(form.getValues());
    const issues = result.error?.issues ?? [];
    form.setErrors(toFormErrors(issues.map(({ path, message }) => [path.join('.'), message])));
    if (result.success) submission.mutate(result.data);
    else submission.reset();
  }

  return { form, submission, handleSubmit };
}
