import { profileApi } from '@app/core/api/profile.ts';
import { reportApi } from '@app/core/api/report.ts';
import { answerChallenge, SAMPLE_BUREAU_DETAILS } from '@app/dev/borrowers/steps/report.ts';
import { selectScoreSummary, toScoreSummary } from '@app/server/features/report/service.ts';
import { beforeEach } from 'vitest';
import { setUpEnvironment, TEST_START_TIME } from '../../support/environment.ts';

/** An environment whose bureau and clock are reset before each test. */
export function setUpBureauEnvironment(options?) {
  const environment = setUpEnvironment(options);
  beforeEach(() => {
    environment.bureau.reset();
    environment.clock.setTime(TEST_START_TIME);
  });
  return environment;
}

export function startCheck(borrower) {
  return borrower.call(reportApi.startScoreCheck, { body: { details: SAMPLE_BUREAU_DETAILS } });
}

export function enterLatestCode({ inbox }, borrower, { questions }) {
  return answerChallenge(borrower, questions, [inbox.getLatestCode(borrower.mobile)]);
}

export async function getSnapshot(borrower) {
  return (await borrower.call(reportApi.getReport)).snapshot;
}

export function editProfile(borrower, changes) {
  return borrower.call(profileApi.saveProfile, { body: { ...borrower.profile, ...changes } });
}

export async function getScoreSummary({ context, clock }, { userId }) {
  const { row } = await context.db
    .selectNoFrom(selectScoreSummary(context, userId).as('row'))
    .executeTakeFirstOrThrow();
  return toScoreSummary(row, clock.getToday());
}
