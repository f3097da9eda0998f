import type { Payment, PaymentPlan } from '@app/core/credit/plan/payment-plan.ts';
import { describeAccount } from '@app/core/credit/plan/step-text.ts';
import { formatRupees } from '@app/core/money.ts';
import { formatMonth } from '@app/core/text/format.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import {
  Banner,
  Caption,
  Card,
  Figure,
  Heading,
  ListCard,
  Note,
  SPACING,
  Stack,
  Text,
  ValueRow,
} from '../../../ui/index.ts';
import { usePlanText } from './use-plan-text.ts';

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'budget' });
  const account = describeAccount(payment.account, usePlanText().translate);
  return (
    <Stack gap="none">
      <ValueRow
        label={t(payment.isArrears ? 'arrears' : 'balance', { account })}
        value={formatRupees(payment.amount)}
      />
      {payment.completesStep && (
        <Note icon={CircleCheck} tone="good" message={t('completesStep')} />
      )}
    </Stack>
  );
}

export function PaymentSchedule({ paymentPlan }: { paymentPlan: PaymentPlan }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'budget' });
  const { describePoints } = usePlanText();
  const { language } = useLanguage();
  const { months, remainingDebt, hasArrearsAfterFirstMonth, points } = paymentPlan;
  const count = months.length;
  return (
    <>
      <Card gap="none" tone={remainingDebt > 0 ? 'neutral' : 'good'}>
        {remainingDebt > 0 ? (
          <Figure
            variant="figure"
            label={t('remaining', { count })}
            value={formatRupees(remainingDebt)}
          />
        ) : (
          <Figure variant="figure" label={t('duration')} value={t('months', { count })} />
        )}
        {points && points.max > 0 && <Text>{t('gain', { points: describePoints(points) })}</Text>}
      </Card>
      {hasArrearsAfterFirstMonth && <Banner tone="warning" message={t('slowArrears')} />}
      <ListCard>
        {months.map(({ month, payments }) => (
          <Stack key={month} gap="xs" style={{ paddingVertical: SPACING.md }}>
            <Heading>{formatMonth(month, language)}</Heading>
            {payments.map((payment) => (
              <PaymentRow key={payment.stepId} payment={payment} />
            ))}
          </Stack>
        ))}
      </ListCard>
      <Caption>{t('assumptions')}</Caption>
    </>
  );
}
