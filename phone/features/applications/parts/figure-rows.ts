import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { TermName } from '../../../ui/index.ts';

interface FigureRow {
  name: 'amount' | 'netDisbursed' | 'tenureMonths' | 'ratePa' | 'emi' | 'apr' | 'totalCost';
  format: (value: number) => string;
  term?: TermName;
}

export const FIGURE_ROWS: FigureRow[] = [
  { name: 'amount', format: formatRupees },
  { name: 'netDisbursed', format: formatRupees },
  { name: 'tenureMonths', format: String },
  { name: 'ratePa', format: formatPercent },
  { name: 'emi', format: formatRupees, term: 'emi' },
  { name: 'apr', format: formatPercent, term: 'apr' },
  { name: 'totalCost', format: formatRupees, term: 'totalCost' },
];
