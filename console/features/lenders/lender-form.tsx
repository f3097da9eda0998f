import type { NewLender } from '@app/core/api/staff-lenders.ts';
import {
  Alert,
  Button,
  Group,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  Stack,
  TagsInput,
  TextInput,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { DiscardGuard } from '../../ui/discard-guard.tsx';
import { formatCount } from '../../ui/format.ts';
import { LENDER_TYPE_NAMES, toOptions } from '../../ui/labels.ts';
import { Card } from '../../ui/page.tsx';
import { ErrorAlert } from '../../ui/query-content.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { BLANK_TIER, lenderFormSchema, type LenderValues } from './lender-values.ts';
import { RuleFields, type LenderFieldsProps } from './rule-fields.tsx';
import { TierFields } from './tier-fields.tsx';

function DetailFields({ form, isNew }: LenderFieldsProps & { isNew: boolean }): ReactNode {
  return (
    <SimpleGrid cols={3}>
      <TextInput label="Lender name" {...form.getInputProps('name')} />
      <NativeSelect
        label="Type"
        data={toOptions(LENDER_TYPE_NAMES)}
        {...form.getInputProps('type')}
      />
      <TextInput label="RBI registration number" {...form.getInputProps('registrationNumber')} />
      <TextInput
        label="Lender ID"
        description="Such as acme-finance. It never changes."
        disabled={!isNew}
        {...form.getInputProps('id')}
      />
      <TextInput
        label="Website host"
        description="Such as acme.example. Its links must be on it."
        {...form.getInputProps('websiteHost')}
      />
      <TextInput
        label="API endpoint"
        type="url"
        description="The https address to which we send requests."
        {...form.getInputProps('endpoint')}
      />
      <NumberInput label="Cooling-off period (days)" {...form.getInputProps('coolingOffDays')} />
      <NumberInput label="Approval to payout (hours)" {...form.getInputProps('payoutHours')} />
      <TagsInput
        label="Names in credit reports (optional)"
        description="Separate with commas."
        {...form.getInputProps('bureauNames')}
      />
    </SimpleGrid>
  );
}

interface LenderFormProps {
  initialValues: LenderValues;
  onSubmit: (lender: NewLender) => Promise<void>;
}

export function LenderForm(props: LenderFormProps): ReactNode {
  const { form, submission, handleSubmit } = useSchemaForm({ ...props, schema: lenderFormSchema });
  const errorCount = Object.keys(form.errors).length;
  return (
    <form onSubmit={handleSubmit} noValidate>
      <Stack>
        <Card title="Details">
          <DetailFields form={form} isNew={props.initialValues.id === ''} />
        </Card>
        <Card title="Grievance officer">
          <SimpleGrid cols={3}>
            <TextInput label="Officer name" {...form.getInputProps('grievanceOfficer.name')} />
            <TextInput
              label="Officer phone"
              type="tel"
              {...form.getInputProps('grievanceOfficer.phone')}
            />
            <TextInput
              label="Officer e-mail"
              type="email"
              {...form.getInputProps('grievanceOfficer.email')}
            />
          </SimpleGrid>
        </Card>
        <Card title="Rules" description="A blank rule admits everyone.">
          <RuleFields form={form} path="rules" />
        </Card>
        <Card
          title="Tiers"
          description="A borrower gets the cheapest tier that admits them. Before they apply, the lender learns only its code, the amount and the tenure."
        >
          {form.getValues().tiers.map((_tier, index) => (
            <TierFields key={index} form={form} index={index} />
          ))}
          <Group>
            <Button variant="light" onClick={() => form.insertListItem('tiers', BLANK_TIER)}>
              Add tier
            </Button>
          </Group>
        </Card>
        {errorCount > 0 && (
          <Alert color="red">
            Not saved. Correct the {formatCount(errorCount, 'marked field')} above.
          </Alert>
        )}
        <ErrorAlert error={submission.error} />
        <Group>
          <Button type="submit" size="md" loading={submission.isPending}>
            Save lender
          </Button>
        </Group>
      </Stack>
      <DiscardGuard hasUnsavedInput={form.isDirty() && !submission.isPending} />
    </form>
  );
}
