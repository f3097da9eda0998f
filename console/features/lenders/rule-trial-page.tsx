import { staffLendersApi, trialProfileSchema } from '@app/core/api/staff-lenders.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { Match, Mismatch } from '@app/core/offers/matching.ts';
import {
  Badge,
  Button,
  Group,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { callApi } from '../../api/client.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { EMPLOYMENT_NAMES, toOptions } from '../../ui/labels.ts';
import { Card, Page, TextLink } from '../../ui/page.tsx';
import { ErrorAlert } from '../../ui/query-content.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { readNumber } from './lender-values.ts';

const INITIAL_VALUES = {
  score: '740',
  monthlyIncome: '50,000',
  existingEmis: '0',
  worstRecentDpd: '0',
  employmentType: 'salaried',
  pincode: '560001',
  amount: '2,00,000',
  tenureMonths: '36',
};

const trialFormSchema = z.preprocess(
  (values: typeof INITIAL_VALUES) => ({
    ...values,
    score: readNumber(values.score) ?? null,
    worstRecentDpd: readNumber(values.worstRecentDpd),
  }),
  trialProfileSchema,
);

const MISMATCH_DESCRIPTIONS: Record<Mismatch['code'], (limit: number) => string> = {
  'needs-history': (limit) => `Needs a credit history, with a score of ${limit} or more.`,
  'score-too-low': (limit) => `Needs a score of ${limit} or more.`,
  'score-too-high': () => 'Has no tier for a score this high.',
  'income-too-low': (limit) => `Needs an income of ${formatRupees(limit)} a month.`,
  'employment-type': () => 'Does not lend to this kind of employment.',
  pincode: () => 'Does not serve this PIN code.',
  'recent-lateness': (limit) => `Allows at most ${limit} days late.`,
  'existing-emis': (limit) => `Existing EMIs exceed ${limit}% of income.`,
  'amount-too-low': (limit) => `Lends ${formatRupees(limit)} or more.`,
  'amount-too-high': (limit) => `Lends at most ${formatRupees(limit)}.`,
  'tenure-too-short': (limit) => `Lends for ${limit} months or more.`,
  'tenure-too-long': (limit) => `Lends for at most ${limit} months.`,
  'total-emis': (limit) => `All EMIs would exceed ${limit}% of income.`,
};

function describeMatch(match: Match): string {
  if (!match.isMatch)
    return match.reasons.map(({ code, limit = 0 }) => MISMATCH_DESCRIPTIONS[code](limit)).join(' ');
  const { code, ratePa, feePct } = match.tier;
  return `Tier ${code}: ${formatPercent(ratePa)} a year, with a fee of ${formatPercent(feePct)}.`;
}

export function RuleTrialPage(): ReactNode {
  const { form, submission, handleSubmit } = useSchemaForm({
    schema: trialFormSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: (body) => callApi(staffLendersApi.matchTrialProfile, { body }),
  });
  return (
    <Page
      title="Try the rules"
      description="See which lenders a made-up borrower would match, paused ones included. No lender is called."
    >
      <form onSubmit={handleSubmit} onChange={submission.reset}>
        <Card>
          <SimpleGrid cols={4}>
            <NumberInput label="Score (blank for no history)" {...form.getInputProps('score')} />
            <TextInput label="Monthly income (₹)" {...form.getInputProps('monthlyIncome')} />
            <TextInput label="Existing EMIs (₹)" {...form.getInputProps('existingEmis')} />
            <NumberInput
              label="Worst lateness in a year (days)"
              {...form.getInputProps('worstRecentDpd')}
            />
            <NativeSelect
              label="Employment"
              data={toOptions(EMPLOYMENT_NAMES)}
              {...form.getInputProps('employmentType')}
            />
            <TextInput label="PIN code" {...form.getInputProps('pincode')} />
            <TextInput label="Loan amount (₹)" {...form.getInputProps('amount')} />
            <TextInput label="Tenure (months)" {...form.getInputProps('tenureMonths')} />
          </SimpleGrid>
          <ErrorAlert error={submission.error} />
          <Group>
            <Button type="submit" loading={submission.isPending}>
              Try this profile
            </Button>
          </Group>
        </Card>
      </form>
      {submission.data && (
        <Card>
          <DataTable
            rows={submission.data.results}
            emptyText="There is no lender yet."
            columns={{
              Lender: ({ id, name, isActive }) => (
                <TextLink to={`/lenders/${id}`}>{isActive ? name : `${name} (paused)`}</TextLink>
              ),
              Result: ({ match }) =>
                match.isMatch ? (
                  <Badge color="green">Match</Badge>
                ) : (
                  <Badge color="gray">No match</Badge>
                ),
              Why: ({ match }) => describeMatch(match),
            }}
          />
        </Card>
      )}
    </Page>
  );
}
