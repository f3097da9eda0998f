import type { ReportEnquiry } from '@app/core/credit/report.ts';
import { formatRupees } from '@app/core/money.ts';
import { formatDay } from '@app/core/text/format.ts';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, Text } from '../../../ui/index.ts';
import { ItemBadge } from '../../alerts/parts/item-badge.tsx';
import { useEnquiryPurpose } from './use-account-name.ts';

export const EnquiryCard = memo(function EnquiryCard({
  enquiry,
}: {
  enquiry: ReportEnquiry;
}): ReactNode {
  const { language } = useLanguage();
  const getPurpose = useEnquiryPurpose();
  const { id, lender, amount, date } = enquiry;
  const facts = [
    getPurpose(enquiry),
    amount && formatRupees(amount),
    date && formatDay(date, language),
  ];
  return (
    <Card gap="xs" onPress={() => router.navigate(`/report/enquiries/${id}`)}>
      <Text isBold>{lender}</Text>
      <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
      <ItemBadge itemId={id} />
    </Card>
  );
});
