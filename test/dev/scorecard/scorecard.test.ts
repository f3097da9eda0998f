import { spawnSync } from 'node:child_process';
import { mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { computeAuc } from '@app/dev/scorecard/auc.ts';
import { fitLogisticRegression } from '@app/dev/scorecard/logistic-regression.ts';
import { describe, expect, test } from 'vitest';

const CSV_TEXT = `credit_limit,balance,high_credit,last_payment,dpd_1,dpd_2,dpd_3,dpd_4,dpd_5,dpd_6,defaulted
1000,100,500,100,0,0,0,0,0,0,0
1000,900,950,50,0,0,0,0,0,0,1
1000,500,500,50,0,0,60,0,0,0,0
1000,990,990,0,60,60,0,0,0,0,1
`;

function runEvaluation(csvText: string) {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'scorecard-'));
  const filePath = join(directory.path, 'outcomes.csv');
  writeFileSync(filePath, csvText);
  return spawnSync(process.execPath, ['dev/scorecard/evaluate.ts', filePath], { encoding: 'utf8' });
}

describe('scorecard:evaluate', () => {
  test.each([
    ['a plain file', CSV_TEXT],
    [
      'a spreadsheet export',
      `\ufeff${CSV_TEXT.toUpperCase().replaceAll(',', ';').replaceAll('\n', '\r\n')}\r\n`,
    ],
  ])('prints the AUC of %s on its last line', (_, csvText) => {
    expect(runEvaluation(csvText).stdout.trim().split('\n').at(-1)).toBe('{"auc": 0.75}');
  });

  test('names the line, column and value of a bad cell', () => {
    expect(runEvaluation(CSV_TEXT.replace('900', 'n/a'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Line 3: balance="n/a"'),
    });
  });
});

test('computeAuc counts a tie as half', () => {
  const predictions = [
    { risk: 1, hasDefaulted: false },
    { risk: 2, hasDefaulted: false },
    { risk: 2, hasDefaulted: true },
  ];
  expect(computeAuc(predictions)).toBe(0.75);
});

describe('fitLogisticRegression', () => {
  // The odds are 1:4 without the feature and 1:1 with it.
  const samples = Array.from({ length: 5000 }, (_, index) => [
    { features: [0], label: index % 5 === 0 },
    { features: [1], label: index % 2 === 0 },
  ]).flat();

  test('recovers the log odds ratio', () => {
    expect(fitLogisticRegression(samples, [0])[0]).toBeCloseTo(Math.log(4), 2);
  });

  test('keeps a weight at its lower bound', () => {
    expect(fitLogisticRegression(samples, [2])).toEqual([2]);
  });
});
