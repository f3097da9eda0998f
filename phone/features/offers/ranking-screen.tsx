import { OFFER_LIMITS } from '@app/core/loan/limits.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Heading, Screen, Text } from '../../ui/index.ts';

const TOPICS = ['order', 'twoAprs', 'matching', 'privacy', 'limits'] as const;

const LIMIT_PARAMS = {
  maxApr: OFFER_LIMITS.apr.max,
  minRate: OFFER_LIMITS.ratePa.min,
  maxRate: OFFER_LIMITS.ratePa.max,
};

export function RankingScreen(): ReactNode {
  const { t } = useTranslation(['offers', 'common']);
  return (
    <Screen title={t('ranking.title')} hasOfflineBanner={false}>
      <Card tone="good">
        <Text variant="heading" isBold>
          {t('ranking.summary')}
        </Text>
      </Card>
      {TOPICS.map((topic) => (
        <Card key={topic} gap="xs">
          <Heading>{t(`ranking.${topic}.title`)}</Heading>
          <Text>{t(`ranking.${topic}.body`, LIMIT_PARAMS)}</Text>
        </Card>
      ))}
      <Caption align="center">{t('common:notALender')}</Caption>
    </Screen>
  );
}
