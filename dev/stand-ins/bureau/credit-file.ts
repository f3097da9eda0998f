import type { Day } from '@app/core/calendar.ts';
import type { BureauReport, ReportIdentity } from '@app/core/credit/report.ts';

/** What the stand-in knows about one PAN on one day. */
export interface CreditFile extends Pick<BureauReport, 'score' | 'accounts' | 'enquiries'> {
  /** The default for a null score is `no-history`. */
  noScoreReason?: BureauReport['noScoreReason'];
  /** Each part defaults to what the borrower enrolled with. */
  identity?: Partial<ReportIdentity>;
  /** The PAN that the report carries, if not the one that was asked for. */
  pan?: string;
}

export interface Timeline {
  /** The day of month 0. Dates are relative to it, so that they stay the same in every report. */
  startedOn: Day;
  today: Day;
  monthIndex: number;
  /** What the borrower enrolled with. */
  identity: ReportIdentity;
}
