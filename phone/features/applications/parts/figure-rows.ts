import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { TermName } from '../../../ui/index.ts';

interface FigureRow {
  name: 'amount' | 'netDisbursed' | 'tenureMonths' | 'ratePa' | 'emi' | 'apr' | 'totalCost';
  format: (value: number) => string;
  term?: TermName;
}

export const LOAN_FIGURES: FigureRow[] = [
  { name: 'amount', format: formatRupees },
  { name: 'netDisbursed', format: formatRupees },
  { name: 'tenureMonths', format: String },
  { name: 'ratePa', format: formatPercent },
];

export const COST_FIGURES: FigureRow[] = [
  { name: 'emi', format: formatRupees, term: 'emi' },
  { name: 'apr', format: formatPercent, term: 'apr' },
  { name: 'totalCost', format: formatRupees, term: 'totalCost' },
];
