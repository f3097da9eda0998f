import {
  Button,
  Checkbox,
  Fieldset,
  Group,
  NumberInput,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { readRules } from './lender-values.ts';
import { RuleFields, type LenderFieldsProps } from './rule-fields.tsx';

export function TierFields({ form, index }: LenderFieldsProps & { index: number }): ReactNode {
  const { tiers } = form.getValues();
  const tier = tiers[index];
  const path = `tiers.${index}`;
  const [isEditingRules, setIsEditingRules] = useState(false);
  const hasOwnRules =
    tier && Object.values(readRules(tier.rules)).some((rule) => rule !== undefined);
  const areRulesShown = isEditingRules || hasOwnRules;
  return (
    <Fieldset legend={`Tier ${index + 1}`}>
      <Stack gap="sm">
        <SimpleGrid cols={5}>
          <TextInput label="Tier code" {...form.getInputProps(`${path}.code`)} />
          <NumberInput label="Rate (% a year)" {...form.getInputProps(`${path}.ratePa`)} />
          <NumberInput label="Processing fee (%)" {...form.getInputProps(`${path}.feePct`)} />
          {!tier?.isForNoHistory && (
            <>
              <NumberInput
                label="Lowest score"
                allowDecimal={false}
                {...form.getInputProps(`${path}.score.min`)}
              />
              <NumberInput
                label="Highest score"
                allowDecimal={false}
                {...form.getInputProps(`${path}.score.max`)}
              />
            </>
          )}
        </SimpleGrid>
        <Group gap="xs">
          <Checkbox
            mr="auto"
            label="For borrowers with no credit history"
            {...form.getInputProps(`${path}.isForNoHistory`, { type: 'checkbox' })}
          />
          {!areRulesShown && (
            <Button variant="subtle" size="xs" onClick={() => setIsEditingRules(true)}>
              Add rules for this tier
            </Button>
          )}
          {tiers.length > 1 && (
            <Button
              variant="subtle"
              size="xs"
              color="red"
              onClick={() => form.removeListItem('tiers', index)}
            >
              Remove tier
            </Button>
          )}
        </Group>
        {areRulesShown && (
          <Stack gap="sm" onFocus={() => setIsEditingRules(true)}>
            <Text size="sm" c="dimmed">
              A rule set here replaces the lender’s for this tier. A blank one keeps it.
            </Text>
            <RuleFields form={form} path={`${path}.rules`} />
          </Stack>
        )}
      </Stack>
    </Fieldset>
  );
}
