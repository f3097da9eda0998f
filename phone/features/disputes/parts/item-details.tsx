import {
  formatIdentityValue,
  listItemFacts,
  type ItemField,
} from '@app/core/credit/monitoring/item-facts.ts';
import type { ReportItem } from '@app/core/credit/monitoring/items.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Stack, Text, ValueRow } from '../../../ui/index.ts';
import { useAccountName } from '../../report/parts/use-account-name.ts';

export function useItemName(item: ReportItem): { title: string; subtitle: string } {
  const { t } = useTranslation('disputes');
  const { language } = useLanguage();
  const getAccountName = useAccountName();
  switch (item.kind) {
    case 'account':
      return { title: item.lender, subtitle: getAccountName(item) };
    case 'enquiry':
      return {
        title: item.lender,
        subtitle: item.date === null ? t('enquiry') : t('enquiryOn', { day: item.date }),
      };
    default:
      return { title: formatIdentityValue(item, language), subtitle: t(`fields.${item.kind}`) };
  }
}

export function ItemName({ item }: { item: ReportItem }): ReactNode {
  const { title, subtitle } = useItemName(item);
  return (
    <Stack gap="none">
      <Text isBold>{title}</Text>
      <Caption>{subtitle}</Caption>
    </Stack>
  );
}

/** One row for each of `fields` that the item reports. */
export function ItemFacts({ item, fields }: { item: ReportItem; fields: ItemField[] }): ReactNode {
  const { language } = useLanguage();
  return listItemFacts(item, language)
    .filter(({ field }) => fields.includes(field))
    .map(({ field, label, value }) => <ValueRow key={field} label={label} value={value} />);
}
