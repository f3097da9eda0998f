import { floorRupees } from '../money.ts';
import { computeAnnuityFactor } from './annuity.ts';

export interface EmiBudget {
  emi: number;
  ratePa: number;
  tenureMonths: number;
}

/** Returns the largest whole-rupee principal whose unrounded EMI is at most `emi`. */
export function computeAffordableAmount({ emi, ratePa, tenureMonths }: EmiBudget): number {
  return floorRupees(emi * computeAnnuityFactor(ratePa, tenureMonths));
}
