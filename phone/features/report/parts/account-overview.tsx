import { TARGET_CARD_USE } from '@app/core/credit/model/cards.ts';
import { summarizeAccounts } from '@app/core/credit/report-summary.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Caption,
  Card,
  Figure,
  ProgressBar,
  Row,
  Text,
  ValueRow,
} from '../../../ui/index.ts';
import { AccountStatus } from './account-status.tsx';
import { useAccountName } from './use-account-name.ts';

/** The codes that say no more than the account's status does. */
const SELF_EXPLANATORY_FACILITY_CODES = [
  '00',
  '01',
  '02',
  '03',
  '06',
  '08',
  '09',
  '10',
  '11',
  '12',
  '15',
  '16',
  '99',
];

export function AccountOverview({ account }: { account: ReportAccount }): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const getAccountName = useAccountName();
  const { balance, overdueAmount, status, suit, facilityCode } = account;
  const { cardUsePercent } = summarizeAccounts([account]);
  return (
    <>
      <Card>
        <Text isBold>{getAccountName(account)}</Text>
        <Row gap="xs" canWrap>
          <AccountStatus account={account} />
        </Row>
        <Figure
          label={t('fields.balance')}
          value={balance === null ? t('notReported') : formatRupees(balance)}
          variant={balance === null ? 'title' : 'figure'}
        />
        {balance !== null && balance < 0 && <Caption>{t('account.creditBalance')}</Caption>}
        {overdueAmount !== null && overdueAmount > 0 && (
          <ValueRow
            label={t('fields.overdueAmount')}
            value={formatRupees(overdueAmount)}
            valueColor="bad"
          />
        )}
        {cardUsePercent !== null && (
          <>
            <ValueRow
              label={t('summary.cardUse')}
              term="utilisation"
              value={formatPercent(cardUsePercent)}
            />
            <ProgressBar
              label={t('summary.cardUse')}
              fraction={cardUsePercent / 100}
              tone={cardUsePercent / 100 > TARGET_CARD_USE ? 'warning' : 'good'}
            />
          </>
        )}
      </Card>
      {status === 'written-off' && (
        <Banner tone="warning" message={t('common:glossary.writtenOff.meaning')} />
      )}
      {status === 'settled' && (
        <Banner tone="warning" message={t('common:glossary.settled.meaning')} />
      )}
      {status === 'restructured' && <Banner tone="warning" message={t('account.restructured')} />}
      {suit && <Banner tone="warning" message={t(`suits.${suit}`)} />}
      {facilityCode && !SELF_EXPLANATORY_FACILITY_CODES.includes(facilityCode) && (
        <Banner
          message={t(`facilityRemarks.${facilityCode}`, {
            defaultValue: t('account.unknownFacility', { code: facilityCode }),
          })}
        />
      )}
    </>
  );
}
