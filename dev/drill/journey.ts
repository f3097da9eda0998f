import { hasErrorCode } from '@app/core/api/errors.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { SAMPLE_PROFILE, signIn, verifyEmail } from '../borrowers/steps/sign-in.ts';
import type { Cluster } from './cluster.ts';
import type { JourneyContext, JourneyRecord } from './journey-context.ts';
import {
  applyToRandomLender,
  attemptWithdrawal,
  sendMessages,
  uploadUniqueDocuments,
} from './loan-steps.ts';
import { createRandom } from './random.ts';
import { pullReport, refreshReport } from './report-steps.ts';
import { createRetryingClient, retryStep } from './retrying-client.ts';

/** The journey's index fills the four digits of its PAN. */
export const MAX_JOURNEY_COUNT = 10_000;

const WITHDRAWAL_PCT = 25;
const REFRESH_PCT = 30;

/** A code is single use, so after a lost reply the borrower has to request another. */
function isCodeExpired(error: Error): boolean {
  return hasErrorCode(error, 'code-expired');
}

async function runSteps(journey: JourneyContext): Promise<void> {
  const { cluster, client, random, record, signal } = journey;
  const { standIns } = cluster;
  const willWithdraw = random.pickInteger(1, 100) <= WITHDRAWAL_PCT;
  const willRefresh = random.pickInteger(1, 100) <= REFRESH_PCT;

  const signInByCode = (): ReturnType<typeof signIn> => signIn(standIns, record.mobile, client);
  const { userId } = await retryStep(signInByCode, isCodeExpired, signal);
  record.userId = userId;
  await client.call(profileApi.saveProfile, { body: { ...SAMPLE_PROFILE, pan: record.pan } });
  const email = `${userId}@borrower.example`;
  await retryStep(() => verifyEmail(standIns, client, email), isCodeExpired, signal);

  await pullReport(journey);
  await uploadUniqueDocuments(journey);
  const applicationId = await applyToRandomLender(journey);
  await sendMessages(journey, applicationId);
  if (willWithdraw) await attemptWithdrawal(journey, applicationId);
  if (willRefresh) await refreshReport(journey, userId);
}

/** Takes one borrower from sign-in to an application. A failure is recorded, never thrown. */
export async function runJourney(
  cluster: Cluster,
  { seed, index, signal }: { seed: number; index: number; signal: AbortSignal },
): Promise<JourneyRecord> {
  const digits = String(index).padStart(4, '0');
  const record: JourneyRecord = {
    mobile: `+91700000${digits}`,
    pan: `DRLPV${digits}K`,
    documents: [],
    messages: [],
    isWithdrawn: false,
  };
  const client = createRetryingClient(cluster.balancer.url, signal);
  const random = createRandom(seed, `journey-${index}`);
  try {
    await runSteps({ cluster, client, random, record, signal });
  } catch (error) {
    record.failure = String(error);
  }
  return record;
}
