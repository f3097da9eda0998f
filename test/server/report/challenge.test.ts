import { reportApi } from '@app/core/api/report.ts';
import { answerChallenge } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { KNOWLEDGE_QUESTIONS } from '@app/dev/stand-ins/bureau/challenges.ts';
import { expect, test } from 'vitest';
import {
  enterLatestCode,
  getScoreSummary,
  getSnapshot,
  setUpBureauEnvironment,
  startCheck,
} from './support.ts';

const environment = setUpBureauEnvironment();
const WRONG_CODE = '000000';

async function reachChallenge(challengeKind = 'code') {
  environment.bureau.behaviour.challengeKind = challengeKind;
  const borrower = await registerBorrower(environment);
  return { borrower, check: await startCheck(borrower) };
}

function sendAction(borrower, action) {
  return borrower.call(reportApi.respondToChallenge, { body: { action } });
}

async function failChallenge(borrower, { questions }) {
  await answerChallenge(borrower, questions, [WRONG_CODE]);
  await answerChallenge(borrower, questions, [WRONG_CODE]);
  await expect(answerChallenge(borrower, questions, [WRONG_CODE])).rejects.toThrow(
    'challenge-failed',
  );
}

test('no report is shown until the challenge has passed', async () => {
  const { borrower, check } = await reachChallenge();
  expect(check).toMatchObject({ status: 'challenge', questions: [{ kind: 'code' }] });
  expect(await getSnapshot(borrower)).toBeNull();
  expect(await getScoreSummary(environment, borrower)).toMatchObject({
    latest: null,
    requiredAction: 'answer-challenge',
  });
});

test('the right code delivers the report', async () => {
  const { borrower, check } = await reachChallenge();
  expect(await enterLatestCode(environment, borrower, check)).toMatchObject({
    status: 'completed',
    pulledOn: '2027-01-12',
    nextRefreshOn: '2027-02-12',
    isCached: false,
  });
});

test('a code typed in Devanagari digits with spaces is accepted', async () => {
  const { borrower, check } = await reachChallenge();
  const typedCode = environment.inbox
    .getLatestCode(borrower.mobile)
    .replace(/\d/g, (digit) => `${'०१२३४५६७८९'[digit]} `);
  expect(await answerChallenge(borrower, check.questions, [typedCode])).toMatchObject({
    status: 'completed',
  });
});

test('a wrong code is reported, and the last chance is announced', async () => {
  const { borrower, check } = await reachChallenge();
  expect(await answerChallenge(borrower, check.questions, [WRONG_CODE])).toMatchObject({
    wasAnswerRejected: true,
    questions: [{ isLastChance: false }],
  });
  expect(await answerChallenge(borrower, check.questions, [WRONG_CODE])).toMatchObject({
    wasAnswerRejected: true,
    questions: [{ isLastChance: true }],
  });
});

test.each([
  ['code', 'abc', 'bureau-code-format'],
  ['mobile', '+1 202 555 0100', 'mobile-not-indian'],
  ['choice', 'unlisted', 'required'],
  ['text', ' ', 'required'],
])('a malformed %s answer is refused before it costs a try', async (kind, value, problem) => {
  const { borrower, check } = await reachChallenge(kind);
  await expect(answerChallenge(borrower, check.questions, [value])).rejects.toMatchObject({
    fields: { 'answers.0.value': problem },
  });
  expect(await borrower.call(reportApi.getScoreCheck)).toEqual(check);
});

test('a resend delivers a new code that passes', async () => {
  const { borrower, check } = await reachChallenge();
  const messageCount = environment.inbox.messages.length;
  expect(await sendAction(borrower, 'resend')).toEqual(check);
  expect(environment.inbox.messages).toHaveLength(messageCount + 1);
  expect(await enterLatestCode(environment, borrower, check)).toMatchObject({
    status: 'completed',
  });
});

test('skipping the code asks for another mobile number, which receives the next code', async () => {
  const { borrower } = await reachChallenge();
  const mobileCheck = await sendAction(borrower, 'skip');
  expect(mobileCheck.questions).toMatchObject([{ kind: 'mobile' }]);
  const codeCheck = await answerChallenge(borrower, mobileCheck.questions, ['098765 43210']);
  expect(codeCheck).toMatchObject({ wasAnswerRejected: false, questions: [{ kind: 'code' }] });
  const code = environment.inbox.getLatestCode('+919876543210');
  expect(await answerChallenge(borrower, codeCheck.questions, [code])).toMatchObject({
    status: 'completed',
  });
});

test.each(['choice', 'text'])('the right answers pass a %s challenge', async (kind) => {
  const { borrower, check } = await reachChallenge(kind);
  expect(check.questions[0].kind).toBe(kind);
  const answers = KNOWLEDGE_QUESTIONS[kind].map(({ answer }) => answer);
  expect(await answerChallenge(borrower, check.questions, answers)).toMatchObject({
    status: 'completed',
  });
});

test.each(['resend', 'skip'])(
  '%s is refused where the bureau does not offer it',
  async (action) => {
    const { borrower } = await reachChallenge('choice');
    await expect(sendAction(borrower, action)).rejects.toThrow('score-check-outdated');
  },
);

test('starting again resumes the challenge without a second order or code', async () => {
  const { borrower, check } = await reachChallenge();
  const messageCount = environment.inbox.messages.length;
  expect(await startCheck(borrower)).toEqual(check);
  expect(environment.inbox.messages).toHaveLength(messageCount);
  expect(environment.bureau.countOrders(borrower.profile.pan)).toBe(1);
});

test('a right answer whose reply is lost need not be given again', async () => {
  const { borrower, check } = await reachChallenge();
  environment.bureau.behaviour.mode = 'malformed';
  await expect(enterLatestCode(environment, borrower, check)).rejects.toThrow(
    'bureau-reply-unreadable',
  );
  environment.bureau.reset();
  expect(await startCheck(borrower)).toMatchObject({ status: 'completed' });
  expect(environment.bureau.countOrders(borrower.profile.pan)).toBe(1);
});

test('a failed challenge can be started again', async () => {
  const { borrower, check } = await reachChallenge();
  await failChallenge(borrower, check);
  const secondCheck = await startCheck(borrower);
  expect(await enterLatestCode(environment, borrower, secondCheck)).toMatchObject({
    status: 'completed',
  });
});

test('three failed challenges end the tries until the next month', async () => {
  const { borrower, check } = await reachChallenge();
  await failChallenge(borrower, check);
  await failChallenge(borrower, await startCheck(borrower));
  await failChallenge(borrower, await startCheck(borrower));
  await expect(startCheck(borrower)).rejects.toMatchObject({
    code: 'bureau-attempts-exhausted',
    params: { retryOn: '2027-02-01' },
  });
  environment.clock.advanceMonths(1);
  expect(await startCheck(borrower)).toMatchObject({ status: 'challenge' });
});
