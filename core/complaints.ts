import { addDays, countDaysBetween, type Day } from './calendar.ts';

export const COMPLAINT_REPLY_DAYS = 30;
export const OMBUDSMAN_WINDOW_DAYS = 90;

export const RBI_OMBUDSMAN = { host: 'cms.rbi.org.in', phone: '14448' } as const;
export const CYBERCRIME_HELPLINE = { url: 'https://cybercrime.gov.in', phone: '1930' } as const;
export const CIBIL_URL = 'https://www.cibil.com';

export const COMPLAINT_STATUSES = ['open', 'overdue', 'answered'] as const;

export interface ComplaintProgress {
  status: (typeof COMPLAINT_STATUSES)[number];
  /** The last day for a reply. */
  dueOn: Day;
  /** Until `dueOn`: 0 on that day and after it. */
  daysLeft: number;
  /** Null until there is a reply or `dueOn` has passed. */
  ombudsman: { lastDay: Day; isExpired: boolean } | null;
}

export function getComplaintProgress(
  { filedOn, repliedOn }: { filedOn: Day; repliedOn: Day | null },
  today: Day,
): ComplaintProgress {
  const dueOn = addDays(filedOn, COMPLAINT_REPLY_DAYS);
  const deadline = { dueOn, daysLeft: Math.max(0, countDaysBetween(today, dueOn)) };
  if (repliedOn === null && today <= dueOn) return { ...deadline, status: 'open', ombudsman: null };
  const lastDay = addDays(repliedOn ?? dueOn, OMBUDSMAN_WINDOW_DAYS);
  return {
    ...deadline,
    status: repliedOn === null ? 'overdue' : 'answered',
    ombudsman: { lastDay, isExpired: today > lastDay },
  };
}
