import type { LenderCredentials, StoredLender } from '@app/core/api/staff-lenders.ts';
import { formatPercent } from '@app/core/money.ts';
import type { Tier } from '@app/core/offers/catalogue.ts';
import { SimpleGrid } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { DataTable, type Columns } from '../../ui/data-table.tsx';
import { FactList } from '../../ui/fact-list.tsx';
import { formatCount } from '../../ui/format.ts';
import { LENDER_TYPE_NAMES } from '../../ui/labels.ts';
import { Card, Page } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { CredentialsCard } from './credentials-card.tsx';
import { CurrentLender, LENDERS_LINK } from './current-lender.tsx';
import { LenderActions } from './lender-actions.tsx';
import { QuoteStatsCard } from './quote-stats-card.tsx';
import { describeRules } from './rules.ts';

const TIER_COLUMNS: Columns<Tier> = {
  Code: ({ code }) => code,
  Score: ({ score }) => (score === 'no-history' ? 'No history' : `${score.min}–${score.max}`),
  'Rate a year': ({ ratePa }) => formatPercent(ratePa),
  'Processing fee': ({ feePct }) => formatPercent(feePct),
  'Own rules': ({ rules }) =>
    Object.entries(describeRules(rules))
      .map(([label, value]) => `${label}: ${value}`)
      .join(' · ') || 'None',
};

function DetailsCard({ lender }: { lender: StoredLender }): ReactNode {
  const { name, phone, email } = lender.grievanceOfficer;
  return (
    <Card title="Details" actions={<StatusBadge status={lender.isActive ? 'active' : 'paused'} />}>
      <FactList
        facts={{
          Registration: `${LENDER_TYPE_NAMES[lender.type]}, ${lender.registrationNumber}`,
          Website: lender.websiteHost,
          'API endpoint': lender.endpoint,
          'Names in credit reports': lender.bureauNames.join(', ') || null,
          'Cooling-off period': formatCount(lender.coolingOffDays, 'day'),
          'Approval to payout': formatCount(lender.payoutHours, 'hour'),
          'Grievance officer': `${name}, ${phone}\n${email}`,
        }}
      />
    </Card>
  );
}

function LenderOverview({ lender }: { lender: StoredLender }): ReactNode {
  const [credentials, setCredentials] = useState<LenderCredentials>();
  const ruleFacts = describeRules(lender.rules);
  return (
    <Page
      title={lender.name}
      parent={LENDERS_LINK}
      actions={<LenderActions lender={lender} onSecretRotated={setCredentials} />}
    >
      {credentials && <CredentialsCard {...credentials} />}
      <SimpleGrid cols={2}>
        <DetailsCard lender={lender} />
        <Card
          title="Rules"
          description={
            Object.keys(ruleFacts).length === 0 ? 'None: only the tiers decide.' : undefined
          }
        >
          <FactList facts={ruleFacts} />
        </Card>
      </SimpleGrid>
      <Card title="Tiers">
        <DataTable
          rows={lender.tiers.map((tier) => ({ ...tier, id: tier.code }))}
          columns={TIER_COLUMNS}
        />
      </Card>
      <QuoteStatsCard lenderId={lender.id} />
    </Page>
  );
}

export function LenderPage(): ReactNode {
  return (
    <CurrentLender>{(lender) => <LenderOverview key={lender.id} lender={lender} />}</CurrentLender>
  );
}
