import { isClosedAccount } from '@app/core/credit/obligations.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen, Section, Term } from '../../ui/index.ts';
import { ItemActions } from '../alerts/parts/item-actions.tsx';
import { AccountFacts } from './parts/account-facts.tsx';
import { AccountOverview } from './parts/account-overview.tsx';
import { MissingItem } from './parts/missing-item.tsx';
import { PaymentHistory } from './parts/payment-history.tsx';
import { useReportQuery } from './queries.ts';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('report');
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const query = useReportQuery();
  const account = query.data?.snapshot?.report.accounts.find(({ id }) => id === accountId);
  return (
    <QueryScreen title={account?.lender ?? t('account.title')} query={query}>
      {() =>
        account ? (
          <>
            <AccountOverview account={account} />
            <ItemActions
              item={{ kind: 'account', id: account.id }}
              canClaimClosed={!isClosedAccount(account)}
            />
            <Section title={t('account.details')}>
              <AccountFacts account={account} />
            </Section>
            <Section title={t('history.title')} action={<Term name="dpd" variant="caption" />}>
              <PaymentHistory history={account.history} />
            </Section>
          </>
        ) : (
          <MissingItem isFetching={query.isFetching} />
        )
      }
    </QueryScreen>
  );
}
