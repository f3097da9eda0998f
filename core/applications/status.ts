export const APPLICATION_STATUSES = [
  'submitted',
  'under-review',
  'approved',
  'rejected',
  'disbursed',
  'withdrawn',
  'expired',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** Only these count toward the limit of one application per lender, and only these expire. */
export const ACTIVE_STATUSES: readonly ApplicationStatus[] = [
  'submitted',
  'under-review',
  'approved',
];

/** An active application expires after this many days without an update from its lender. */
export const APPLICATION_EXPIRY_DAYS = 30;

/** Every legal move. `disbursed` overrides `withdrawn` and `expired`, because the debt is real. */
const STATUS_MOVES: Record<ApplicationStatus, readonly ApplicationStatus[]> = {
  submitted: ['under-review', 'withdrawn', 'expired'],
  'under-review': ['approved', 'rejected', 'withdrawn', 'expired'],
  approved: ['disbursed', 'expired'],
  rejected: [],
  disbursed: [],
  withdrawn: ['disbursed'],
  expired: ['disbursed'],
};

/** The statuses that a lender can report. */
export const LENDER_STATUSES = ['under-review', 'approved', 'rejected', 'disbursed'] as const;
export type LenderStatus = (typeof LENDER_STATUSES)[number];

export function isActiveStatus(status: ApplicationStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isLegalMove(from: ApplicationStatus, to: ApplicationStatus): boolean {
  return STATUS_MOVES[from].includes(to);
}

/** Returns the legal moves that lead to `to` through lender statuses only, or null. */
function findLenderMoves(from: ApplicationStatus, to: LenderStatus): LenderStatus[] | null {
  if (isLegalMove(from, to)) return [to];
  for (const next of LENDER_STATUSES.filter((status) => isLegalMove(from, status))) {
    const remainingMoves = findLenderMoves(next, to);
    if (remainingMoves) return [next, ...remainingMoves];
  }
  return null;
}

export type StatusResolution =
  | { outcome: 'applied'; moves: LenderStatus[] }
  | { outcome: 'stale' }
  | { outcome: 'contradictory' };

/**
 * Decides what a status reported by the lender does, given that events arrive late, repeated and
 * out of order. `history` holds every status that the application has had, `current` included.
 */
export function resolveReportedStatus(
  current: ApplicationStatus,
  history: readonly ApplicationStatus[],
  reported: LenderStatus,
): StatusResolution {
  const moves = findLenderMoves(current, reported);
  if (moves) return { outcome: 'applied', moves };
  // A review decides nothing, so it cannot contradict a withdrawal or an expiry that overtook it.
  const isStale = reported === 'under-review' || history.includes(reported);
  return {
    outcome: isStale || isImpliedByDisbursal(current, reported) ? 'stale' : 'contradictory',
  };
}

/** A disbursal that overrode a withdrawal leaves no `approved` in the history. */
function isImpliedByDisbursal(current: ApplicationStatus, reported: LenderStatus): boolean {
  return current === 'disbursed' && reported === 'approved';
}
