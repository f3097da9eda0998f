import {
  MAX_CHALLENGE_QUESTIONS,
  type ChallengeQuestion,
  type ChallengeResponse,
} from '@app/core/api/report.ts';
import { z } from 'zod';
import { BureauError, type BureauChallenge } from '../../ports/bureau-client.ts';
import {
  codeValue,
  createListSchema,
  flagValue,
  parseReply,
  requiredTextValue,
  textValue,
} from './values.ts';

/** Despite "Email" in their names, these queues use a mobile number. */
const KIND_BY_QUEUE_NAME: Record<string, ChallengeQuestion['kind']> = {
  OTP_IDM_EMAIL_QUEUE: 'code',
  OTP_IDM_MOBILE_QUEUE: 'code',
  OTP_IDM_ALTERNATEEMAIL_QUEUE: 'code',
  OTP_ALTERNATEEMAIL_ENTRY_QUEUE: 'mobile',
};

const statusSchema = codeValue.pipe(z.enum(['SUCCESS', 'INPROGRESS', 'PENDING', 'FAILURE']));

const questionSchema = z.object({
  Key: requiredTextValue,
  FullQuestionText: requiredTextValue,
  AnswerChoice: createListSchema(
    z.object({ AnswerChoiceId: requiredTextValue, AnswerChoiceText: textValue }),
  ),
  resendEligible: flagValue,
  skipEligible: flagValue,
  LastChanceQuestion: flagValue,
});

const challengeSchema = z.object({
  ChallengeConfigGUID: requiredTextValue,
  QueueName: codeValue,
  question: createListSchema(questionSchema, 1).refine(
    (questions) => questions.length <= MAX_CHALLENGE_QUESTIONS,
  ),
});

/** Reads the `Status` of an order or the `IVStatus` of a challenge. */
export function isAuthenticated(statusValue: unknown): boolean {
  const status = parseReply(statusSchema, statusValue);
  if (status === 'FAILURE') {
    throw new BureauError('challenge-failed', 'CIBIL identity verification has status Failure');
  }
  return status === 'SUCCESS';
}

export function readChallenge(success: unknown): BureauChallenge {
  const { ChallengeConfigGUID, QueueName, question } = parseReply(challengeSchema, success);
  const inputKind = KIND_BY_QUEUE_NAME[QueueName ?? ''] ?? 'text';
  return {
    id: ChallengeConfigGUID,
    questions: question.map((entry) => ({
      key: entry.Key,
      kind: entry.AnswerChoice.length > 1 ? 'choice' : inputKind,
      text: entry.FullQuestionText,
      choices: entry.AnswerChoice.map(({ AnswerChoiceId, AnswerChoiceText }) => ({
        id: AnswerChoiceId,
        text: AnswerChoiceText ?? AnswerChoiceId,
      })),
      canResend: entry.resendEligible,
      canSkip: entry.skipEligible,
      isLastChance: entry.LastChanceQuestion,
    })),
  };
}

/** CIBIL takes a mobile number without its country code. */
export function toNationalNumber(mobile: string): string {
  return mobile.replace(/^\+91/, '');
}

/** Builds one `IVAnswer`. A typed answer also carries the id of the question's only choice. */
export function buildAnswer(question: ChallengeQuestion, response: ChallengeResponse): object {
  const keys = { questionKey: question.key, answerKey: question.choices[0]?.id };
  if (response.action === 'resend') return { ...keys, resendOTP: true };
  if (response.action === 'skip') return { ...keys, skipQuestion: true };
  const value = response.answers.find((answer) => answer.questionKey === question.key)?.value ?? '';
  if (question.kind === 'choice') return { ...keys, answerKey: value };
  return { ...keys, UserInputAnswer: question.kind === 'mobile' ? toNationalNumber(value) : value };
}
