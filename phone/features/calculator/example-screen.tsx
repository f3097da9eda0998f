import { computeExactEmi } from '@app/core/loan/annuity.ts';
import { EXAMPLE_SCENARIO, quoteScenario } from '@app/core/loan/scenario.ts';
import { formatPercent, formatRupees, formatRupeesWithPaise } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Figure, Heading, Screen, Text } from '../../ui/index.ts';
import { IndicativeNote } from './parts/indicative-note.tsx';

const STEPS = [
  { name: 'emi', formatValue: formatRupees },
  { name: 'totalRepayment', formatValue: formatRupees },
  { name: 'totalInterest', formatValue: formatRupees },
  { name: 'netDisbursed', formatValue: formatRupees },
  { name: 'apr', formatValue: formatPercent },
] as const;

export function ExampleScreen(): ReactNode {
  const { t } = useTranslation('calculator');
  const quote = quoteScenario(EXAMPLE_SCENARIO);
  const textParams = {
    ...EXAMPLE_SCENARIO,
    ...quote.processingCharge,
    netDisbursed: quote.netDisbursed,
    exactEmi: formatRupeesWithPaise(computeExactEmi(EXAMPLE_SCENARIO)),
  };
  return (
    <Screen title={t('example.title')} hasOfflineBanner={false}>
      <Heading>{t('terms', EXAMPLE_SCENARIO)}</Heading>
      {STEPS.map(({ name, formatValue }) => (
        <Card key={name} gap="xs">
          <Figure label={t(`results.${name}`)} value={formatValue(quote[name])} />
          <Text>{t(`example.${name}`, textParams)}</Text>
        </Card>
      ))}
      <IndicativeNote />
    </Screen>
  );
}
