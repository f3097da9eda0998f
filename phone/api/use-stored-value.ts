import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useServices } from './services.ts';

/**
 * A small JSON value on the device. It works signed out, survives sign-in and is erased on
 * sign-out. A stored value that does not match `schema` reads as `defaultValue`.
 */
export function useStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): [value: Value, saveValue: (value: Value) => Promise<void>] {
  const { store, setValue } = useServices().storedValues;
  const storedValue = useStore(store, (values) => values[key]);
  const parsed = useMemo(() => schema.safeParse(storedValue), [schema, storedValue]);
  const saveValue = useCallback((value: Value) => setValue(key, value), [key, setValue]);
  return [parsed.success ? parsed.data : defaultValue, saveValue];
}
