import { getArrears } from '@app/core/credit/model/account-changes.ts';
import {
  getMaxCardPayment,
  MAX_WAIT_MONTHS,
  type ScenarioInput,
  type ScenarioOptions,
} from '@app/core/credit/model/scenario-form.ts';
import type { Scenario } from '@app/core/credit/model/simulator.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { LOAN_LIMITS } from '@app/core/loan/limits.ts';
import { groupDigits } from '@app/core/money.ts';
import { readLumpSum, readMonthCount } from '@app/core/typed-input.ts';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Collapsible,
  FormCheckbox,
  FormSliderField,
  Heading,
  ListCard,
} from '../../../ui/index.ts';
import { useAccountName } from '../../report/parts/use-account-name.ts';

const RUPEE_SLIDER_PROPS = {
  prefix: '₹',
  min: 0,
  readValue: readLumpSum,
  formatValue: groupDigits,
};
const PAYMENT_STEP = 500;

interface ControlProps {
  control: Control<ScenarioInput, unknown, Scenario>;
}

interface AccountCheckboxesProps extends ControlProps {
  name: 'clearedAccountIds' | 'closedAccountIds' | 'missedAccountIds';
  accounts: ReportAccount[];
}

function AccountCheckboxes({ control, name, accounts }: AccountCheckboxesProps): ReactNode {
  const { t } = useTranslation('simulator');
  const getAccountName = useAccountName();
  return accounts.map((account) => {
    const { id, lender } = account;
    const amount = getArrears(account);
    return (
      <FormCheckbox
        key={id}
        control={control}
        name={`${name}.${id}`}
        label={getAccountName(account)}
        hint={amount > 0 ? t('clear.hint', { lender, amount }) : lender}
      />
    );
  });
}

export function ScenarioControls({
  control,
  options,
}: ControlProps & { options: ScenarioOptions }): ReactNode {
  const { t } = useTranslation('simulator');
  const getAccountName = useAccountName();
  const { clearableAccounts, payableCards, missableAccounts, closableCards } = options;
  return (
    <>
      {clearableAccounts.length > 0 && (
        <Card gap="none">
          <Heading>{t('clear.title')}</Heading>
          <AccountCheckboxes
            control={control}
            name="clearedAccountIds"
            accounts={clearableAccounts}
          />
        </Card>
      )}
      {payableCards.length > 0 && (
        <Card gap="md">
          <Heading>{t('pay.title')}</Heading>
          {payableCards.map((card) => (
            <FormSliderField
              key={card.id}
              control={control}
              name={`cardPayments.${card.id}`}
              label={getAccountName(card)}
              hint={t('pay.hint', { lender: card.lender, amount: getMaxCardPayment(card) })}
              max={getMaxCardPayment(card)}
              step={PAYMENT_STEP}
              {...RUPEE_SLIDER_PROPS}
            />
          ))}
        </Card>
      )}
      {missableAccounts.length > 0 && (
        <ListCard>
          <Collapsible title={t('miss.title')} subtitle={t('miss.hint')}>
            <AccountCheckboxes
              control={control}
              name="missedAccountIds"
              accounts={missableAccounts}
            />
          </Collapsible>
          {closableCards.length > 0 && (
            <Collapsible title={t('close.title')} subtitle={t('close.hint')}>
              <AccountCheckboxes
                control={control}
                name="closedAccountIds"
                accounts={closableCards}
              />
            </Collapsible>
          )}
        </ListCard>
      )}
      <Card>
        <Heading>{t('loan.title')}</Heading>
        <FormSliderField
          control={control}
          name="newLoanAmount"
          label={t('loan.field')}
          hint={t('loan.hint')}
          max={LOAN_LIMITS.amount.max}
          step={LOAN_LIMITS.amount.min}
          {...RUPEE_SLIDER_PROPS}
        />
      </Card>
      <Card>
        <Heading>{t('wait.title')}</Heading>
        <FormSliderField
          control={control}
          name="waitMonths"
          label={t('wait.field')}
          hint={clearableAccounts.length > 0 ? t('wait.arrearsHint') : undefined}
          min={0}
          max={MAX_WAIT_MONTHS}
          step={1}
          readValue={readMonthCount}
        />
      </Card>
    </>
  );
}
