import {
  reportApi,
  type BureauDetails,
  type ChallengeQuestion,
  type ReportSnapshot,
  type ScoreCheck,
} from '@app/core/api/report.ts';
import type { ApiClient } from '../api-client.ts';
import type { Session, StepEnvironment } from './sign-in.ts';

export const SAMPLE_BUREAU_DETAILS: BureauDetails = {
  gender: 'female',
  street: '12 Sample Road',
  city: 'Bengaluru',
  stateCode: '29',
  email: 'asha@borrower.example',
};

/** `values` holds one answer for each question, in order. */
export function answerChallenge(
  client: ApiClient,
  questions: ChallengeQuestion[],
  values: string[],
): Promise<ScoreCheck> {
  const answers = questions.map(({ key }, index) => ({
    questionKey: key,
    value: values[index] ?? '',
  }));
  return client.call(reportApi.respondToChallenge, { body: { action: 'answer', answers } });
}

/** Pulls this month's report, entering the bureau's code if it sends one. */
export async function checkScore(
  { inbox }: StepEnvironment,
  borrower: Pick<Session, 'call' | 'headers' | 'mobile'>,
  details = SAMPLE_BUREAU_DETAILS,
): Promise<ReportSnapshot> {
  let check = await borrower.call(reportApi.startScoreCheck, { body: { details } });
  if (check.status === 'challenge') {
    check = await answerChallenge(borrower, check.questions, [
      inbox.getLatestCode(borrower.mobile),
    ]);
  }
  const { snapshot } = await borrower.call(reportApi.getReport);
  if (check.status !== 'completed' || !snapshot) {
    throw new Error(`Score check ended with status ${check.status}, expected completed`);
  }
  return snapshot;
}
