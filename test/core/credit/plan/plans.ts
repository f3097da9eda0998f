import { buildPlan } from '@app/core/credit/plan/build-plan.ts';
import type { MonitoringState } from '@app/core/credit/plan/concerns.ts';
import { describeStep } from '@app/core/credit/plan/step-text.ts';
import type { PlanStep } from '@app/core/credit/plan/step.ts';
import type { CreditReport } from '@app/core/credit/report.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { getTranslator } from '@app/server/translator.ts';
import { TODAY } from '../model/records.ts';

export function createPlan(report: CreditReport, monitoring: Partial<MonitoringState> = {}) {
  return buildPlan({
    report,
    pulledOn: TODAY,
    monthlyIncome: 60_000,
    monitoring: { alerts: [], disputes: [], claimedAccountIds: [], ...monitoring },
  });
}

export function translateStep(step: PlanStep, language: Language) {
  const t = getTranslator(language, 'plan');
  return describeStep(step, (key, values) => t(key, { ...values, defaultValue: '' }));
}
