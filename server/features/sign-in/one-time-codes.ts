import { randomInt, randomUUID } from 'node:crypto';
import { ApiError } from '@app/core/api/errors.ts';
import { ONE_TIME_CODE_LENGTH } from '@app/core/api/fields.ts';
import type { CodeAnswer, CodeRequest } from '@app/core/api/sign-in.ts';
import type { Language } from '@app/core/text/define-text.ts';
import type { Context } from '../../context.ts';
import type { RateLimit } from '../../db/rate-limiter.ts';
import type { CodePurpose } from '../../db/tables/sign-in.ts';
import { getTranslator } from '../../translator.ts';

const CODE_LIFETIME_SECONDS = 300;
const MAX_ATTEMPTS_PER_CODE = 3;
const HOUR_SECONDS = 3600;

const RESEND_LIMIT: RateLimit = {
  name: 'code-resend',
  maxCount: 1,
  windowSeconds: 60,
  errorCode: 'code-resend-too-soon',
};
const SEND_LIMIT: RateLimit = {
  name: 'code-sends',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
  errorCode: 'code-send-limit',
};
const FAILURE_LIMIT: RateLimit = {
  name: 'code-failures',
  maxCount: 10,
  windowSeconds: 24 * HOUR_SECONDS,
  errorCode: 'code-attempt-limit',
};

/** A code verifies only for the purpose and the user that it was sent for. */
interface CodeScope {
  purpose: CodePurpose;
  userId: string | null;
}

interface CodeDelivery extends CodeScope {
  /** An e-mail address for `verify-email`, otherwise a mobile number. */
  recipient: string;
  language: Language;
  clientAddress: string;
}

async function consumeSendLimits(
  { rateLimiter, settings }: Context,
  { purpose, recipient, clientAddress }: CodeDelivery,
): Promise<void> {
  const addressLimit = {
    ...SEND_LIMIT,
    name: 'code-sends-by-address',
    maxCount: settings.CODES_PER_ADDRESS_PER_HOUR,
  };
  const overallLimit = {
    ...SEND_LIMIT,
    name: 'code-sends-overall',
    maxCount: settings.CODES_PER_HOUR,
  };
  await rateLimiter.consume(addressLimit, clientAddress);
  await rateLimiter.assertAvailable(FAILURE_LIMIT, recipient);
  await rateLimiter.consume(RESEND_LIMIT, `${purpose}:${recipient}`);
  await rateLimiter.consume(SEND_LIMIT, recipient);
  await rateLimiter.consume(overallLimit, 'all');
}

function deliverCode(
  { ports, settings }: Context,
  { purpose, recipient, language }: CodeDelivery,
  code: string,
): Promise<void> {
  if (purpose === 'verify-email') {
    const t = getTranslator(language, 'mail');
    const text = t('codeBody', { code, minutes: CODE_LIFETIME_SECONDS / 60 });
    return ports.mailer.send({ to: recipient, subject: t('codeSubject'), text });
  }
  const templateId =
    language === 'hi' ? settings.SMS_CODE_TEMPLATE_ID_HI : settings.SMS_CODE_TEMPLATE_ID_EN;
  return ports.smsSender.send({ mobile: recipient, templateId, variables: { code } });
}

/** Sends directly and not through a job, whose payload would store the code in the clear. */
export async function sendOneTimeCode(
  context: Context,
  delivery: CodeDelivery,
): Promise<CodeRequest> {
  await consumeSendLimits(context, delivery);
  const { purpose, recipient, userId } = delivery;
  const id = randomUUID();
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_SECONDS * 1000).toISOString();
  await context.db
    .insertInto('one_time_codes')
    .values({ id, purpose, recipient, userId, codeHash: context.keyring.hash(id, code), expiresAt })
    .execute();

  try {
    await deliverCode(context, delivery, code);
  } catch (error) {
    // A gateway's error message can quote the request, and with it the code.
    context.logger.error(
      { purpose, errorType: error instanceof Error ? error.name : typeof error },
      'code delivery failed',
    );
    await context.rateLimiter.refund(RESEND_LIMIT, `${purpose}:${recipient}`);
    await context.rateLimiter.refund(SEND_LIMIT, recipient);
    throw new ApiError('code-not-sent');
  }
  return {
    requestId: id,
    expiresInSeconds: CODE_LIFETIME_SECONDS,
    resendAfterSeconds: RESEND_LIMIT.windowSeconds,
  };
}

/**
 * Consumes the code and returns its recipient. Call it outside a transaction: a rollback would
 * also undo the count of attempts.
 */
export async function verifyOneTimeCode(
  { db, keyring, rateLimiter }: Context,
  { purpose, userId }: CodeScope,
  { requestId, code }: CodeAnswer,
): Promise<string> {
  // Both counts are taken before the comparison, so that parallel guesses cannot exceed them.
  const sentCode = await db
    .updateTable('one_time_codes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('id', '=', requestId)
    .where('purpose', '=', purpose)
    .where('userId', 'is not distinct from', userId)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', new Date().toISOString())
    .returning(['recipient', 'codeHash', 'attemptCount'])
    .executeTakeFirst();
  if (!sentCode) throw new ApiError('code-expired');
  await rateLimiter.consume(FAILURE_LIMIT, sentCode.recipient);

  if (keyring.hash(requestId, code) !== sentCode.codeHash) {
    throw new ApiError('code-incorrect', {
      attemptsLeft: MAX_ATTEMPTS_PER_CODE - sentCode.attemptCount,
    });
  }
  await rateLimiter.refund(FAILURE_LIMIT, sentCode.recipient);
  const { numDeletedRows } = await db
    .deleteFrom('one_time_codes')
    .where('id', '=', requestId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw new ApiError('code-expired');
  return sentCode.recipient;
}

export async function deleteExpiredCodes({ db }: Context): Promise<void> {
  await db.deleteFrom('one_time_codes').where('expiresAt', '<', new Date().toISOString()).execute();
}
