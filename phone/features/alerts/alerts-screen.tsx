import { needsAnswer, type AlertList } from '@app/core/api/alerts.ts';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  Banner,
  Caption,
  Card,
  Heading,
  LinkRow,
  ListCard,
  ListScreen,
  Section,
  Stack,
} from '../../ui/index.ts';
import { AlertCard } from './parts/alert-card.tsx';
import { TipList } from './parts/tip-list.tsx';
import { useAlertsQuery } from './queries.ts';

const PROMPT_PATHS = { noReport: '/check-score', baseline: '/report' } as const;

function PromptCard({ name }: { name: keyof typeof PROMPT_PATHS }): ReactNode {
  const { t } = useTranslation('alerts');
  return (
    <Card gap="xs">
      <Heading>{t(`${name}.title`)}</Heading>
      <Caption>{t(`${name}.message`)}</Caption>
      <ActionRow label={t(`${name}.action`)} onPress={() => router.navigate(PROMPT_PATHS[name])} />
    </Card>
  );
}

function Overview({ list: { openCount, latestReport } }: { list: AlertList }): ReactNode {
  const { t } = useTranslation('alerts');
  if (openCount > 0) return <Heading>{t('openCount', { count: openCount })}</Heading>;
  if (latestReport === null) return <PromptCard name="noReport" />;
  return (
    <Banner
      tone="good"
      icon={ShieldCheck}
      title={t('allClear.title')}
      message={t('allClear.message', { pulledOn: latestReport.pulledOn })}
    />
  );
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation(['alerts', 'disputes', 'closedLoans']);
  const query = useAlertsQuery();
  const firstEarlierAlert = query.data?.alerts.find((alert) => !needsAnswer(alert));

  return (
    <ListScreen
      kind="tab"
      title={t('title')}
      query={query}
      getItems={({ alerts }) => alerts}
      getKey={({ id }) => id}
      renderListHeader={(list) => <Overview list={list} />}
      renderItem={(alert) => (
        <Stack gap="sm">
          {alert === firstEarlierAlert && <Section title={t('earlier')} />}
          <AlertCard alert={alert} />
        </Stack>
      )}
      renderListFooter={({ tips, latestReport }) => (
        <>
          {latestReport?.isBaseline && <PromptCard name="baseline" />}
          <ListCard>
            <LinkRow
              icon={Scale}
              title={t('disputes:title')}
              subtitle={t('disputes:subtitle')}
              href="/disputes"
            />
            <LinkRow
              icon={BadgeCheck}
              title={t('closedLoans:title')}
              subtitle={t('closedLoans:subtitle')}
              href="/closed-loans"
            />
          </ListCard>
          <TipList tips={tips} />
        </>
      )}
    />
  );
}
