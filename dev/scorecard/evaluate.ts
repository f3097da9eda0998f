// Scores each row of a CSV file through the shipped assessment and prints the AUC.
import { assessRecord } from '@app/core/credit/model/assessment.ts';
import { computeAuc } from './auc.ts';
import { readOutcomesArgument } from './command.ts';
import { ASSESSMENT_DAY } from './outcomes.ts';

const predictions = readOutcomesArgument('scorecard:evaluate').map(({ record, hasDefaulted }) => ({
  risk: assessRecord(record, ASSESSMENT_DAY).risk,
  hasDefaulted,
}));
const defaultCount = predictions.filter(({ hasDefaulted }) => hasDefaulted).length;

console.log(`Scored ${predictions.length} rows, of which ${defaultCount} defaulted.`);
console.log(`{"auc": ${computeAuc(predictions)}}`);
