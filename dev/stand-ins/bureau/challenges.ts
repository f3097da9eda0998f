import { randomInt, randomUUID } from 'node:crypto';
import { writeList } from './write-report.ts';

export const CHALLENGE_KINDS = ['code', 'mobile', 'choice', 'text'] as const;
export type ChallengeKind = (typeof CHALLENGE_KINDS)[number];

const MAX_WRONG_ANSWERS = 3;
const INPUT_CHOICE_ID = 'input';

interface Question {
  text: string;
  choices?: string[];
  answer?: string;
}

/** The wording gives each answer away, since nobody knows a generated history. */
export const KNOWLEDGE_QUESTIONS = {
  choice: [
    {
      text: 'Which lender issued your oldest credit card? (Sample answer: Peepal)',
      choices: ['Neem Sample Bank', 'Peepal Sample Bank', 'None of these'],
      answer: 'Peepal Sample Bank',
    },
    {
      text: 'In which city have you lived? (Sample answer: Pune)',
      choices: ['Pune', 'Indore', 'None of these'],
      answer: 'Pune',
    },
  ],
  text: [
    {
      text: 'Enter the last four digits of your credit card. (Sample answer: 4417)',
      answer: '4417',
    },
  ],
} satisfies Record<string, Question[]>;

const QUEUE_NAMES: Record<ChallengeKind, string> = {
  code: 'OTP_IDM_Email_Queue',
  mobile: 'OTP_AlternateEmail_Entry_Queue',
  choice: 'IDM_KBA_Queue',
  text: 'OTP_AccountDetails_Queue',
};

const KIND_AFTER_SKIP: Partial<Record<ChallengeKind, ChallengeKind>> = {
  code: 'mobile',
  mobile: 'choice',
};

export interface Challenge {
  id: string;
  kind: ChallengeKind;
  /** Where the code goes, in E.164 form. */
  mobile: string;
  /** Null until it has been sent. */
  code: string | null;
  wrongAnswerCount: number;
}

export interface Answer {
  questionKey: string;
  answerKey: string;
  UserInputAnswer?: string;
  skipQuestion?: boolean;
  resendOTP?: boolean;
}

export function createChallenge(kind: ChallengeKind, mobile: string): Challenge {
  return { id: randomUUID(), kind, mobile, code: null, wrongAnswerCount: 0 };
}

export function generateCode(): string {
  return String(randomInt(100_000, 1_000_000));
}

export function isExhausted(challenge: Challenge): boolean {
  return challenge.wrongAnswerCount >= MAX_WRONG_ANSWERS;
}

function listQuestions({ kind, mobile, code }: Challenge): Question[] {
  if (kind === 'mobile') return [{ text: 'Enter another mobile number that your lenders have.' }];
  if (kind !== 'code') return KNOWLEDGE_QUESTIONS[kind];
  const text = `Enter the one-time password sent to your mobile number ending ${mobile.slice(-4)}.`;
  return [{ text, answer: code ?? undefined }];
}

/** Returns the content of `GetAuthenticationQuestionsSuccess`. */
export function writeChallenge(challenge: Challenge): object {
  const { id, kind, wrongAnswerCount } = challenge;
  const questions = listQuestions(challenge).map(({ text, choices }, index) => ({
    Key: `${kind}-${index}`,
    FullQuestionText: text,
    AnswerChoice: choices?.map((choice) => ({
      AnswerChoiceId: choice,
      AnswerChoiceText: choice,
    })) ?? { AnswerChoiceId: INPUT_CHOICE_ID },
    resendEligible: kind === 'code',
    skipEligible: kind in KIND_AFTER_SKIP,
    LastChanceQuestion: wrongAnswerCount === MAX_WRONG_ANSWERS - 1,
  }));
  return {
    IVStatus: 'InProgress',
    ChallengeConfigGUID: id,
    QueueName: QUEUE_NAMES[kind],
    question: writeList(questions),
  };
}

/** Returns what remains of the challenge after `answers`, or null once it has been passed. */
export function applyAnswers(challenge: Challenge, answers: Answer[]): Challenge | null {
  const { kind } = challenge;
  if (answers.some((answer) => answer.resendOTP)) return { ...challenge, code: null };
  if (answers.some((answer) => answer.skipQuestion)) {
    return { ...challenge, kind: KIND_AFTER_SKIP[kind] ?? kind };
  }
  const findValue = (index: number): string => {
    const answer = answers.find(({ questionKey }) => questionKey === `${kind}-${index}`);
    return (
      (answer?.answerKey === INPUT_CHOICE_ID ? answer.UserInputAnswer : answer?.answerKey) ?? ''
    );
  };
  if (kind === 'mobile' && /^\d{10}$/.test(findValue(0))) {
    return { ...challenge, kind: 'code', mobile: `+91${findValue(0)}`, code: null };
  }
  const isCorrect = listQuestions(challenge).every(
    ({ answer }, index) => findValue(index) === answer,
  );
  return isCorrect ? null : { ...challenge, wrongAnswerCount: challenge.wrongAnswerCount + 1 };
}
