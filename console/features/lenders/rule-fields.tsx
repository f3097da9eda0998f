import { MultiSelect, NumberInput, SimpleGrid, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { EMPLOYMENT_NAMES, toOptions } from '../../ui/labels.ts';
import type { LenderValues } from './lender-values.ts';
import { NUMBER_RULES } from './rules.ts';

export interface LenderFieldsProps {
  form: UseFormReturnType<LenderValues>;
}

/** `path` is where the form holds the rules: the lender's own, or a tier's. */
export function RuleFields({ form, path }: LenderFieldsProps & { path: string }): ReactNode {
  return (
    <>
      <SimpleGrid cols={4}>
        {Object.entries(NUMBER_RULES).map(([name, { label, unit }]) => (
          <NumberInput
            key={name}
            label={`${label} (${unit})`}
            {...form.getInputProps(`${path}.${name}`)}
          />
        ))}
      </SimpleGrid>
      <SimpleGrid cols={2}>
        <MultiSelect
          label="Employment"
          data={toOptions(EMPLOYMENT_NAMES)}
          {...form.getInputProps(`${path}.employmentTypes`)}
        />
        <Textarea
          label="PIN code prefixes"
          description="Separate with commas. 56 covers every PIN code that starts with 56."
          resize="vertical"
          {...form.getInputProps(`${path}.pincodePrefixes`)}
        />
      </SimpleGrid>
    </>
  );
}
