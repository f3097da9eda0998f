import type { ReportAccount } from '@app/core/credit/report.ts';
import { formatRupees } from '@app/core/money.ts';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Caption, Card, Row, Stack, Text } from '../../../ui/index.ts';
import { ItemBadge } from '../../alerts/parts/item-badge.tsx';
import { AccountStatus } from './account-status.tsx';
import { useAccountName } from './use-account-name.ts';

export const AccountCard = memo(function AccountCard({
  account,
}: {
  account: ReportAccount;
}): ReactNode {
  const getAccountName = useAccountName();
  return (
    <Card onPress={() => router.navigate(`/report/accounts/${account.id}`)}>
      <Stack gap="none">
        <Row justify="space-between" align="flex-start" gap="xs" canWrap>
          <Text isBold style={{ flex: 1, minWidth: '60%' }}>
            {account.lender}
          </Text>
          {account.balance !== null && <Text isBold>{formatRupees(account.balance)}</Text>}
        </Row>
        <Caption>{getAccountName(account)}</Caption>
      </Stack>
      <Row gap="xs" canWrap>
        <AccountStatus account={account} />
        <ItemBadge itemId={account.id} />
      </Row>
    </Card>
  );
});
