import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';

interface LiveFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
}

export interface LiveForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  /** The result of parsing the current input. */
  resultStore: StoreApi<z.ZodSafeParseResult<Output>>;
}

/** Maps each invalid field's name to its first problem. */
function getProblems(error: z.ZodError | undefined): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const { path, message } of error?.issues ?? []) problems[path.join('.')] ??= message;
  return problems;
}

/** A form with no submit step. One parse per change yields both the values and the field errors. */
export function useLiveForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
}: LiveFormOptions<Input, Output>): LiveForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    // Only handleSubmit runs the resolver.
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
  });
  const [resultStore] = useState(() => createStore(() => schema.safeParse(defaultValues)));
  const { subscribe, setError, clearErrors } = form;

  useEffect(() => {
    let shownProblems: Record<string, string> = {};

    function showProblems(): void {
      const problems = getProblems(resultStore.getState().error);
      for (const name of Object.keys({ ...shownProblems, ...problems }) as FieldPath<Input>[]) {
        const message = problems[name];
        if (message === undefined) clearErrors(name);
        else if (message !== shownProblems[name]) setError(name, { message });
      }
      shownProblems = problems;
    }

    // defaultValues can come from route parameters, so they can be invalid.
    showProblems();
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        resultStore.setState(schema.safeParse(values), true);
        showProblems();
      },
    });
  }, [clearErrors, resultStore, schema, setError, subscribe]);

  return { ...form, resultStore };
}

/** Returns undefined while any field is invalid. Only the calling component renders per keystroke. */
export function useParsedValues<Input extends FieldValues, Output>({
  resultStore,
}: LiveForm<Input, Output>): Output | undefined {
  return useStore(resultStore, ({ data }) => data);
}
