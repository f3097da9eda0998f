import { isCard } from '../codes.ts';
import type { AccountReference } from '../report-changes.ts';
import type { PlanStep } from './step.ts';

/** Translates a key of the `plan` namespace. Which values a key needs is known only at run time. */
export type TranslatePlanText = (key: string, values: Record<string, unknown>) => string;

/** Returns a phrase for use inside a sentence, such as "card ending 4417". */
export function describeAccount(account: AccountReference, translate: TranslatePlanText): string {
  const group = account.last4 === null ? 'accounts.unnumbered' : 'accounts';
  return translate(`${group}.${isCard(account) ? 'card' : 'loan'}`, account);
}

export interface StepText {
  title: string;
  reason: string;
}

export function describeStep(step: PlanStep, translate: TranslatePlanText): StepText {
  const account = step.account && describeAccount(step.account, translate);
  const values = { ...step.params, amount: step.amount, account };
  return {
    title: translate(`steps.${step.kind}.title`, values),
    reason: translate(`steps.${step.kind}.reason`, values),
  };
}
