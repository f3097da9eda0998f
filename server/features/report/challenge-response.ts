import { ApiError } from '@app/core/api/errors.ts';
import { createAnswerField, type ChallengeResponse } from '@app/core/api/report.ts';
import type { BureauChallenge } from '../../ports/bureau-client.ts';

/** Normalises typed answers, and refuses a response that would waste one of the bureau's tries. */
export function validateResponse(
  { questions }: BureauChallenge,
  response: ChallengeResponse,
): ChallengeResponse {
  if (response.action !== 'answer') {
    const permission = response.action === 'resend' ? 'canResend' : 'canSkip';
    if (!questions.every((question) => question[permission]))
      throw new ApiError('score-check-outdated');
    return response;
  }
  const answers = questions.map((question, index) => {
    const answer = response.answers.find(({ questionKey }) => questionKey === question.key);
    if (!answer) throw new ApiError('score-check-outdated');
    const result = createAnswerField(question).safeParse(answer.value);
    if (result.success) return { questionKey: question.key, value: result.data };
    const problem = result.error.issues[0]?.message ?? 'required';
    throw new ApiError('invalid-request', {}, { [`answers.${index}.value`]: problem });
  });
  return { action: 'answer', answers };
}

/** The bureau signals a wrong answer only by asking the same questions again. */
export function hasSameQuestions(
  first: Pick<BureauChallenge, 'questions'>,
  second: Pick<BureauChallenge, 'questions'>,
): boolean {
  return first.questions.every(({ text }, index) => text === second.questions[index]?.text);
}
