import type { Dispute } from '@app/core/api/disputes.ts';
import type { ItemField } from '@app/core/credit/monitoring/item-facts.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Heading, Stack, Text, ValueRow } from '../../../ui/index.ts';
import { ItemFacts, ItemName } from './item-details.tsx';

/** The fields that `ItemName` does not already show. */
const DETAIL_FIELDS: ItemField[] = [
  'status',
  'balance',
  'overdueAmount',
  'openedOn',
  'closedOn',
  'lateMonths',
  'purpose',
  'amount',
];

export function DisputedItemCard({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('disputes');
  const { reason, note, item, controlNumber, bureauReference } = dispute;
  return (
    <Card>
      <Heading>{t(`reasons.${reason}`)}</Heading>
      {note !== null && <Text>{note}</Text>}
      <Divider />
      <Stack gap="xs">
        <ItemName item={item} />
        <ItemFacts item={item} fields={DETAIL_FIELDS} />
        {controlNumber !== null && (
          <ValueRow label={t('fields.controlNumber')} value={controlNumber} />
        )}
        {bureauReference !== null && (
          <ValueRow label={t('fields.bureauReference')} value={bureauReference} />
        )}
      </Stack>
    </Card>
  );
}
