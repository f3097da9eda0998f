import type { ReportChange } from '@app/core/credit/report-changes.ts';
import { router, type Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Text } from '../../../ui/index.ts';
import { useAccountName, useEnquiryPurpose } from './use-account-name.ts';

function describeChange(t: TFunction<'report'>, change: ReportChange): string {
  switch (change.kind) {
    case 'account':
    case 'enquiry':
      return t(`changes.${change.kind}.${change.isAdded ? 'added' : 'removed'}`);
    case 'contact':
      return t(`changes.${change.field}.${change.isAdded ? 'added' : 'removed'}`);
    case 'late-payment':
      return t(`changes.latePayment.${change.isAdded ? 'added' : 'removed'}`, {
        month: change.month,
      });
    case 'status':
      return t('changes.status', {
        from: t(`accountStatuses.${change.from}`),
        to: t(`accountStatuses.${change.to}`),
      });
    case 'suit':
      return t(change.to ? `suits.${change.to}` : 'changes.suitRemoved');
    case 'amount':
      return t(change.to > change.from ? 'changes.rose' : 'changes.fell', {
        field: t(`fields.${change.field}`),
        difference: Math.abs(change.to - change.from),
        to: change.to,
      });
  }
}

/** Returns null for what is no longer on the report, and for a contact. */
function findHref(change: ReportChange): Href | null {
  if (change.kind === 'contact') return null;
  if (change.kind === 'enquiry')
    return change.isAdded ? `/report/enquiries/${change.enquiry.id}` : null;
  if (change.kind === 'account' && !change.isAdded) return null;
  return `/report/accounts/${change.account.id}`;
}

export function ChangeCard({ change }: { change: ReportChange }): ReactNode {
  const { t } = useTranslation('report');
  const getAccountName = useAccountName();
  const getPurpose = useEnquiryPurpose();
  const href = findHref(change);

  function getSubject(): string {
    if (change.kind === 'contact') return change.value;
    if (change.kind === 'enquiry')
      return `${change.enquiry.lender} · ${getPurpose(change.enquiry)}`;
    return `${change.account.lender} · ${getAccountName(change.account)}`;
  }

  return (
    <Card gap="none" onPress={href ? () => router.navigate(href) : undefined}>
      <Text isBold>{describeChange(t, change)}</Text>
      <Caption>{getSubject()}</Caption>
    </Card>
  );
}
