import type { PlanDetails } from '@app/core/api/plan.ts';
import {
  buildPaymentPlan,
  listDebts,
  monthlyBudgetField,
  sumDebts,
} from '@app/core/credit/plan/payment-plan.ts';
import { formatRupees } from '@app/core/money.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useProblemText } from '../../api/use-error-text.ts';
import { useStoredValue } from '../../api/use-stored-value.ts';
import {
  Caption,
  Card,
  EmptyState,
  QueryContent,
  RupeeField,
  useErrorToast,
  ValueRow,
} from '../../ui/index.ts';
import { useReportQuery } from '../report/queries.ts';
import { PaymentSchedule } from './parts/payment-schedule.tsx';
import { PlanFrame } from './parts/plan-frame.tsx';

const budgetTextSchema = z.string();

function BudgetPlanner({ plan: { steps, today } }: { plan: PlanDetails }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'budget' });
  const getProblemText = useProblemText();
  const showError = useErrorToast();
  const reportQuery = useReportQuery();
  const [savedText, saveBudgetText] = useStoredValue('monthlyBudget', budgetTextSchema, '');
  // Saving is asynchronous, and a text input needs its new value at once.
  const [budgetText, setBudgetText] = useState(savedText);
  const [isTouched, setIsTouched] = useState(budgetText !== '');
  const { data: monthlyBudget, error } = monthlyBudgetField.safeParse(budgetText);
  const problem = isTouched ? error?.issues[0]?.message : undefined;
  const totalDebt = sumDebts(listDebts(steps));

  function changeBudget(text: string): void {
    setBudgetText(text);
    saveBudgetText(text).catch(showError);
  }

  if (totalDebt === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <>
      <Card>
        <ValueRow label={t('total')} value={formatRupees(totalDebt)} />
        <RupeeField
          label={t('field')}
          value={budgetText}
          error={problem && getProblemText(problem)}
          onChange={changeBudget}
          onBlur={() => setIsTouched(true)}
        />
        <Caption>{t('hint')}</Caption>
      </Card>
      {monthlyBudget !== undefined && (
        <QueryContent query={reportQuery}>
          {({ snapshot }) =>
            snapshot && (
              <PaymentSchedule
                paymentPlan={buildPaymentPlan({ ...snapshot, steps, monthlyBudget, today })}
              />
            )
          }
        </QueryContent>
      )}
    </>
  );
}

export function BudgetScreen(): ReactNode {
  const { t } = useTranslation('plan');
  return <PlanFrame title={t('budget.title')}>{(plan) => <BudgetPlanner plan={plan} />}</PlanFrame>;
}
