import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, QueryScreen, Text } from '../../ui/index.ts';
import { ScheduleTable } from '../calculator/parts/schedule-table.tsx';
import { ShareScheduleButtons } from '../calculator/parts/share-schedule-buttons.tsx';
import { useApplicationQuery } from './queries.ts';

export function LoanScheduleScreen(): ReactNode {
  const { t } = useTranslation('applications');
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  const query = useApplicationQuery(applicationId);

  return (
    <QueryScreen title={t('tracker.disbursal.schedule')} query={query}>
      {({ disbursal, offer, lenderName }) => {
        if (!disbursal) return <Redirect href={`/applications/${applicationId}`} />;
        const { firstDueOn } = disbursal;
        return (
          <>
            <Text isBold>{t('tracker.disbursal.instalments', { ...offer, firstDueOn })}</Text>
            <ShareScheduleButtons terms={offer} firstDueOn={firstDueOn} lenderName={lenderName} />
            <Caption>{t('tracker.disbursal.scheduleNote')}</Caption>
            <ScheduleTable terms={offer} firstDueOn={firstDueOn} />
          </>
        );
      }}
    </QueryScreen>
  );
}
