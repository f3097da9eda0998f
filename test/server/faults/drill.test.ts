import { checkObservations } from '@app/dev/drill/checks.ts';
import { runDrill } from '@app/dev/drill/drill.ts';
import { beforeAll, expect, test } from 'vitest';

const JOURNEY_COUNT = 24;

/** Longer than the drill's own deadline, so that a breach is reported and not a timeout. */
const DRILL_TIMEOUT_MS = 540_000;

let observations;

beforeAll(async () => {
  observations = await runDrill({ seed: 1, journeyCount: JOURNEY_COUNT });
}, DRILL_TIMEOUT_MS);

function listFailedChecks(checkedObservations) {
  return checkObservations(checkedObservations).filter(({ breaches }) => breaches.length > 0);
}

test('one round of every fault breaks no guarantee', () => {
  expect(observations.journeys).toHaveLength(JOURNEY_COUNT);
  expect(listFailedChecks(observations)).toEqual([]);
});

test.each([
  ['an abandoned journey', 'every journey', ({ journey }) => (journey.record.failure = 'Error')],
  [
    'a lost application',
    'each application exists',
    ({ journey }) => journey.storedApplications.pop(),
  ],
  [
    'a repeated submission',
    'each application exists',
    ({ journey }) => journey.lenderApplication.submissionCount++,
  ],
  [
    'a submission to another lender',
    'each application exists',
    ({ journey }) => (journey.submissions[0].lenderId = 'other'),
  ],
  [
    'a submission under another PAN',
    'each application exists',
    ({ journey }) => (journey.submissions = []),
  ],
  [
    'a document stored twice',
    'each document',
    ({ journey }) => journey.storedDocumentIds.push('copy'),
  ],
  ['a lost document', 'each document', ({ journey }) => journey.storedDocumentIds.pop()],
  [
    'an altered document',
    'each document',
    ({ journey }) => (journey.submissions[0].documents[0].contentBase64 += 'AAAA'),
  ],
  [
    'an undelivered message',
    'each message',
    ({ journey }) => journey.lenderApplication.messages.pop(),
  ],
  [
    'a message delivered twice',
    'each message',
    ({ journey }) => journey.lenderApplication.messages.push(journey.record.messages[0]),
  ],
  [
    'a message stored twice',
    'each message',
    ({ journey }) => journey.storedMessages.push(journey.storedMessages[0]),
  ],
  [
    "a lender's lost reply",
    'each message',
    ({ journey }) => journey.lenderApplication.replyCount++,
  ],
  [
    'a status that differs',
    'final status',
    ({ journey }) => (journey.lenderApplication.status = 'rejected'),
  ],
  ['a second pull in a month', 'one order', ({ journey }) => journey.bureauOrderCount++],
  ['a job that resumed late', 'two minutes', ({ all }) => all.resumptionsMs.push(121_000)],
  ['a run that interrupted no job', 'two minutes', ({ all }) => (all.resumptionsMs = [])],
  ['a job left in the queue', 'queue emptied', ({ all }) => (all.hasQueueEmptied = false)],
  ['an internal error', '500', ({ all }) => all.statuses.push(500)],
  ['a sign-out', 'signed out', ({ all }) => all.statuses.push(401)],
  ['a crash', 'no process exited', ({ all }) => all.crashCount++],
])('the checks detect %s', (_description, expectedCheckName, plantBreach) => {
  const all = structuredClone(observations);
  const journey = all.journeys.find(({ storedApplications }) => !storedApplications[0].withdrawnAt);
  plantBreach({ all, journey });
  expect(listFailedChecks(all)).toMatchObject([
    { name: expect.stringContaining(expectedCheckName) },
  ]);
});
