import type { Alert } from '@app/core/api/alerts.ts';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Note, QueryContent, Section, Text } from '../../../ui/index.ts';
import { DisputeBadge } from '../../disputes/parts/dispute-badge.tsx';
import { useItemName } from '../../disputes/parts/item-details.tsx';
import { openDispute } from '../../disputes/parts/navigation.ts';
import { useAlertsQuery } from '../queries.ts';

/** Dismissing an alert silences it, but the error stays flagged until it is confirmed or gone. */
function isFlaggedError({ kind, status, isCleared }: Alert): boolean {
  const isError = kind === 'report-error' || kind === 'closure-mismatch';
  return isError && !isCleared && status !== 'confirmed';
}

function FlaggedError({ alert: { cause, item, dispute } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { title, subtitle } = useItemName(item);
  return (
    <Card
      tone="warning"
      gap="xs"
      onPress={() => (dispute ? openDispute(dispute.id) : router.dismissTo('/alerts'))}
    >
      <Text isBold>{t(`causes.${cause}.title`)}</Text>
      <Caption>{[title, subtitle].join(' · ')}</Caption>
      {dispute && <DisputeBadge status={dispute.status} />}
    </Card>
  );
}

/** The report screen's section of possible errors. */
export function FlaggedErrors(): ReactNode {
  const { t } = useTranslation('alerts');
  const query = useAlertsQuery();
  return (
    <QueryContent query={query}>
      {({ alerts }) => {
        const errors = alerts.filter(isFlaggedError);
        if (errors.length === 0) return <Note icon={ShieldCheck} message={t('flagged.none')} />;
        return (
          <Section title={t('flagged.title')}>
            {errors.map((alert) => (
              <FlaggedError key={alert.id} alert={alert} />
            ))}
          </Section>
        );
      }}
    </QueryContent>
  );
}
