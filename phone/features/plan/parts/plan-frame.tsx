import type { PlanDetails } from '@app/core/api/plan.ts';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../ui/index.ts';
import { usePlanQuery } from '../queries.ts';
import { CheckScorePrompt } from '../../report/parts/check-score-prompt.tsx';

interface PlanFrameProps {
  title: string;
  children: (plan: PlanDetails) => ReactNode;
}

/** A screen that needs the plan. */
export function PlanFrame({ title, children }: PlanFrameProps): ReactNode {
  return (
    <QueryScreen title={title} query={usePlanQuery()}>
      {({ plan }) => (plan ? children(plan) : <CheckScorePrompt />)}
    </QueryScreen>
  );
}
