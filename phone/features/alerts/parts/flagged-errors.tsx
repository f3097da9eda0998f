import { needsAnswer, type Alert, type AlertList } from '@app/core/api/alerts.ts';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Note, QueryContent, Section, Stack, Text } from '../../../ui/index.ts';
import { DisputeBadge } from '../../disputes/parts/dispute-badge.tsx';
import { useItemName } from '../../disputes/parts/item-details.tsx';
import { openDispute } from '../../disputes/parts/navigation.ts';
import { useAlertsQuery } from '../queries.ts';
import { AlertCountCard } from './alert-count-card.tsx';

/** Dismissing an alert silences it, but the error stays flagged until it is confirmed or gone. */
function isUnresolved({ status, isCleared }: Alert): boolean {
  return !isCleared && status !== 'confirmed';
}

function isError({ kind }: Alert): boolean {
  return kind === 'report-error' || kind === 'closure-mismatch';
}

function openAlerts(): void {
  router.dismissTo('/alerts');
}

function FlaggedError({ alert: { cause, item, dispute } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { title, subtitle } = useItemName(item);
  return (
    <Card
      tone="warning"
      gap="xs"
      onPress={() => (dispute ? openDispute(dispute.id) : openAlerts())}
    >
      <Text isBold>{t(`causes.${cause}.title`)}</Text>
      <Stack gap="none">
        <Caption>{title}</Caption>
        <Caption>{subtitle}</Caption>
      </Stack>
      {dispute && <DisputeBadge status={dispute.status} />}
    </Card>
  );
}

function FlaggedErrorList({ list: { alerts, openCount } }: { list: AlertList }): ReactNode {
  const { t } = useTranslation('alerts');
  const unresolvedAlerts = alerts.filter(isUnresolved);
  if (unresolvedAlerts.length === 0) return <Note icon={ShieldCheck} message={t('flagged.none')} />;
  const errors = unresolvedAlerts.filter(isError);
  const hasOtherOpenAlert = alerts.some((alert) => needsAnswer(alert) && !isError(alert));

  return (
    <>
      {hasOtherOpenAlert && <AlertCountCard openCount={openCount} onPress={openAlerts} />}
      {errors.length > 0 && (
        <Section title={t('flagged.title')}>
          {errors.map((alert) => (
            <FlaggedError key={alert.id} alert={alert} />
          ))}
        </Section>
      )}
    </>
  );
}

/** The report screen's section of possible errors. */
export function FlaggedErrors(): ReactNode {
  const query = useAlertsQuery();
  return <QueryContent query={query}>{(list) => <FlaggedErrorList list={list} />}</QueryContent>;
}
