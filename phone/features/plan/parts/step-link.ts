import type { PlanStep } from '@app/core/credit/plan/step.ts';
import type { planText } from '@app/core/text/plan.ts';
import type { Href } from 'expo-router';

interface StepLink {
  action: keyof typeof planText.en.step.actions;
  href: Href;
}

/** Returns the screen on which the borrower acts on the step, if there is one. */
export function getStepLink({ kind, account, disputeId }: PlanStep): StepLink | null {
  if (disputeId !== null) return { action: 'openDispute', href: `/disputes/${disputeId}` };
  switch (kind) {
    case 'check-account':
    case 'check-identity':
    case 'review-alerts':
      return { action: 'openAlerts', href: '/alerts' };
    case 'follow-other-disputes':
      return { action: 'openDisputes', href: '/disputes' };
    case 'dispute-closure':
    case 'dispute-duplicate':
    case 'dispute-dates':
    case 'dispute-balance':
      return account && { action: 'raiseDispute', href: `/disputes/new?accountId=${account.id}` };
    default:
      return account && { action: 'openAccount', href: `/report/accounts/${account.id}` };
  }
}
