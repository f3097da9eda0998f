import type { AlertSummary } from '@app/core/api/alerts.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCountCard } from './alert-count-card.tsx';

/** For Home. Renders nothing while no alert needs an answer. */
export function AlertSummaryCard({ summary }: { summary: AlertSummary }): ReactNode {
  const { t } = useTranslation('alerts');
  if (summary.newest === null) return null;
  const { cause, occurredOn } = summary.newest;
  const datedKey = cause === 'new-enquiry' ? 'enquiryOn' : 'accountOpenedOn';

  return (
    <AlertCountCard
      openCount={summary.openCount}
      detail={occurredOn === null ? t(`causes.${cause}.title`) : t(datedKey, { day: occurredOn })}
      onPress={() => router.navigate('/alerts')}
    />
  );
}
