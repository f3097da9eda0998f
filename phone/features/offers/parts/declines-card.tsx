import type { Decline } from '@app/core/api/offers.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Heading, Stack, Text } from '../../../ui/index.ts';

export function DeclinesCard({ declines }: { declines: Decline[] }): ReactNode {
  const { t } = useTranslation(['offers', 'lenders']);
  return (
    <Card testID="declines" gap="md">
      <Heading>{t('declines', { count: declines.length })}</Heading>
      {declines.map(({ lenderId, lenderName, reasons }) => (
        <Stack key={lenderId} accessible gap="none">
          <Text isBold>{lenderName}</Text>
          {reasons.map(({ code, limit = 0 }) => (
            <Caption key={code}>{t(`lenders:reasons.${code}`, { limit })}</Caption>
          ))}
        </Stack>
      ))}
    </Card>
  );
}
