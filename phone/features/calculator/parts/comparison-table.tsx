import { findLowestIndexes, quoteScenario } from '@app/core/loan/scenario.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Caption,
  IconButton,
  RADII,
  Row,
  SPACING,
  Stack,
  Table,
  Text,
  useTheme,
} from '../../../ui/index.ts';
import { useCalculatorOpener } from './route-params.ts';
import type { SavedScenario } from '../use-saved-scenarios.ts';

interface ComparisonTableProps {
  savedScenarios: SavedScenario[];
  onRemove: (id: number) => void;
}

const MEASURES = [
  { key: 'totalCost', labelKey: 'results.totalCost', formatValue: formatRupees },
  { key: 'apr', labelKey: 'results.apr', formatValue: formatPercent },
  { key: 'emi', labelKey: 'results.emi', formatValue: formatRupees },
  { key: 'amount', labelKey: 'fields.amount', formatValue: formatRupees },
  { key: 'tenureMonths', labelKey: 'fields.tenureMonths', formatValue: String },
  { key: 'ratePa', labelKey: 'fields.ratePa', formatValue: formatPercent },
  { key: 'totalInterest', labelKey: 'results.totalInterest', formatValue: formatRupees },
  { key: 'upfrontCharges', labelKey: 'results.upfrontCharges', formatValue: formatRupees },
] as const;

export function ComparisonTable({ savedScenarios, onRemove }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation('calculator');
  const { tints } = useTheme();
  const openCalculator = useCalculatorOpener();
  const columns = savedScenarios.map((saved) => ({
    ...saved,
    ...saved.scenario,
    ...quoteScenario(saved.scenario),
  }));
  const lowestIndexes: Partial<Record<(typeof MEASURES)[number]['key'], number[]>> = {
    totalCost: findLowestIndexes(columns, 'totalCost'),
    apr: findLowestIndexes(columns, 'apr'),
  };

  return (
    <Table label={t('scenarios.title')}>
      <Row role="row" gap="xs" align="stretch" style={styles.row}>
        {columns.map(({ id, name }, index) => {
          const isCheapest = lowestIndexes.totalCost?.includes(index);
          return (
            <Stack
              key={id}
              accessible
              role="columnheader"
              gap="none"
              style={[styles.cell, styles.header, isCheapest && { backgroundColor: tints.good }]}
            >
              <Text isBold variant="caption" align="center">
                {name}
              </Text>
              {isCheapest && (
                <Caption isBold color="good">
                  {t('scenarios.cheapest')}
                </Caption>
              )}
            </Stack>
          );
        })}
      </Row>
      {MEASURES.map(({ key, labelKey, formatValue }) => (
        <Row key={key} accessible role="row" canWrap gap="xs" align="flex-start" style={styles.row}>
          <Caption
            role="rowheader"
            align="center"
            style={[styles.label, { backgroundColor: tints.neutral }]}
          >
            {t(labelKey)}
          </Caption>
          {columns.map((column, index) => (
            <Stack key={column.id} role="cell" gap="none" style={styles.cell}>
              <Text isBold>{formatValue(column[key])}</Text>
              {lowestIndexes[key]?.includes(index) && (
                <Caption color="good">{t('scenarios.lowest')}</Caption>
              )}
            </Stack>
          ))}
        </Row>
      ))}
      <Row role="row" gap="xs">
        {columns.map(({ id, name, scenario, lenderName }) => (
          <Row key={id} role="cell" canWrap gap="none" justify="center" flex={1}>
            <Button
              variant="link"
              label={t('scenarios.open')}
              accessibilityLabel={t('scenarios.openNamed', { name })}
              onPress={() => openCalculator(scenario, lenderName)}
            />
            <IconButton
              icon={Trash}
              color="muted"
              label={t('scenarios.remove', { name })}
              onPress={() => onRemove(id)}
            />
          </Row>
        ))}
      </Row>
    </Table>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  cell: { flex: 1, alignItems: 'center' },
  header: { justifyContent: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.small },
  label: { width: '100%', borderRadius: RADII.small },
});
