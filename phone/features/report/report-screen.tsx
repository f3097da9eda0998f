import type { ReportSnapshot } from '@app/core/api/report.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  LinkRow,
  ListCard,
  ListScreen,
  Section,
  SegmentedControl,
} from '../../ui/index.ts';
import { FlaggedErrors } from '../alerts/parts/flagged-errors.tsx';
import { AccountCard } from './parts/account-card.tsx';
import { CheckScorePrompt } from './parts/check-score-prompt.tsx';
import { DetailsOnFile } from './parts/details-on-file.tsx';
import { EnquiryCard } from './parts/enquiry-card.tsx';
import { ReportSummary } from './parts/report-summary.tsx';
import { useReportQuery } from './queries.ts';
import { listReportRows, REPORT_TABS, type ReportRow, type ReportTab } from './report-rows.ts';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation('report');
  const query = useReportQuery();
  const [tab, setTab] = useState<ReportTab>('accounts');

  function renderHeader(snapshot: ReportSnapshot): ReactNode {
    const { accounts, enquiries } = snapshot.report;
    return (
      <>
        <ReportSummary snapshot={snapshot} />
        {!snapshot.isBaseline && (
          <ListCard>
            <LinkRow icon={CalendarClock} title={t('changes.link')} href="/report/changes" />
          </ListCard>
        )}
        {snapshot.isBaseline && accounts.length + enquiries.length > 0 && (
          <Banner tone="action" title={t('baseline.title')} message={t('baseline.message')} />
        )}
        <FlaggedErrors />
        <SegmentedControl
          label={t('tabs.label')}
          options={REPORT_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </>
    );
  }

  function renderRow(row: ReportRow): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <Section
            title={t(`groups.${row.group}`, { total: row.count })}
            description={row.group === 'enquiries' ? t('enquiry.explanation') : undefined}
          />
        );
      case 'account':
        return <AccountCard account={row.account} />;
      case 'enquiry':
        return <EnquiryCard enquiry={row.enquiry} />;
      case 'identity':
        return <DetailsOnFile identity={row.identity} />;
    }
  }

  return (
    <ListScreen
      title={t('title')}
      query={query}
      gap="sm"
      getItems={({ snapshot }) => (snapshot ? listReportRows(snapshot, tab) : [])}
      getKey={(row) => row.key}
      renderItem={renderRow}
      renderListHeader={({ snapshot }) => snapshot && renderHeader(snapshot)}
      emptyState={
        query.data?.snapshot ? (
          <Banner message={t(tab === 'accounts' ? 'noAccounts' : 'noEnquiries')} />
        ) : (
          <CheckScorePrompt />
        )
      }
    />
  );
}
