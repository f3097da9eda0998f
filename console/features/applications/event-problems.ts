import type { EventProblem } from '@app/core/api/applications.ts';

export const EVENT_PROBLEM_NAMES: Record<EventProblem, string> = {
  'illegal-move': "Contradicts the application's status",
  'terms-differ': 'Approves terms that were not agreed',
  'amount-differs': 'Paid out an unexpected amount',
  'foreign-link': "Links outside the lender's website",
  'counter-offer-refused': 'Has a counter-offer that we could not accept',
  'message-limit-reached': "Is over the thread's message limit",
};
