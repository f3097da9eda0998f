import type { Day } from '../../calendar.ts';
import type { Affordability } from '../model/affordability.ts';
import type { CreditReport, ReportAccount } from '../report.ts';
import type { Concern, MonitoringState } from './concerns.ts';

/** What the step rules read. */
export interface PlanFacts {
  report: CreditReport;
  pulledOn: Day;
  monitoring: MonitoringState;
  concerns: Map<string, Concern>;
  /** The accounts with no concern. */
  uncontestedAccounts: ReportAccount[];
  /** Computed from `uncontestedAccounts`. */
  affordability: Affordability;
}
