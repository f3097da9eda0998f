import { signInApi } from '@app/core/api/sign-in.ts';
import { createApiClient } from '@app/dev/borrowers/api-client.ts';
import { generateMobile, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { sql } from 'kysely';
import request from 'supertest';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment({ settings: { CODES_PER_ADDRESS_PER_HOUR: '12' } });
beforeEach(() => environment.resetRateLimits());

async function requestCode(mobile = generateMobile()) {
  const { requestId } = await createApiClient(environment.apiUrl).call(
    signInApi.requestSignInCode,
    { body: { mobile, language: 'en' } },
  );
  const code = environment.inbox.getLatestCode(mobile);
  return { requestId, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function submitCode(requestId, code, overrides = {}) {
  return createApiClient(environment.apiUrl).call(signInApi.signIn, {
    body: {
      requestId,
      code,
      bureauConsent: true,
      dataUseConsent: true,
      language: 'en',
      deviceName: 'Test phone',
      ...overrides,
    },
  });
}

function skipResendDelay() {
  return sql`delete from rate_limits where key like 'code-resend%'`.execute(environment.context.db);
}

async function failAttempts(mobile, attemptCount) {
  let sent;
  for (let index = 0; index < attemptCount; index++) {
    await skipResendDelay();
    if (index % 3 === 0) sent = await requestCode(mobile);
    await expect(submitCode(sent.requestId, sent.wrongCode)).rejects.toThrow('code-incorrect');
  }
  return sent;
}

describe('verifying a code', () => {
  test('a new number gets an account without a profile', async () => {
    const { requestId, code } = await requestCode('+919876543210');
    const { account } = await submitCode(requestId, code);
    expect(account).toMatchObject({
      mobile: '+919876543210',
      hasProfile: false,
      restriction: null,
    });
  });

  test.each(['bureauConsent', 'dataUseConsent'])('%s is required', async (consent) => {
    const { requestId, code } = await requestCode();
    await expect(submitCode(requestId, code, { [consent]: false })).rejects.toMatchObject({
      fields: { [consent]: 'consent-required' },
    });
  });

  test('a code submitted three times at once signs in once', async () => {
    const { requestId, code } = await requestCode();
    const results = await Promise.allSettled([1, 2, 3].map(() => submitCode(requestId, code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code does not verify for another request', async () => {
    const first = await requestCode();
    const second = await requestCode();
    await expect(submitCode(second.requestId, first.code)).rejects.toThrow('code-incorrect');
  });

  test('an e-mail verification code does not sign in', async () => {
    const session = await signIn(environment);
    const { requestId } = await session.call(signInApi.requestEmailCode, {
      body: { email: 'asha@mail.example' },
    });
    const code = environment.inbox.getLatestCode('asha@mail.example');
    await expect(submitCode(requestId, code)).rejects.toThrow('code-expired');
  });

  test('the right code is refused after three wrong ones', async () => {
    const { requestId, code } = await failAttempts(generateMobile(), 3);
    await expect(submitCode(requestId, code)).rejects.toThrow('code-expired');
  });

  test('a code expires after five minutes', async () => {
    const { requestId, code } = await requestCode();
    await sql`update one_time_codes set "expiresAt" = "expiresAt" - interval '5 minutes'`.execute(
      environment.context.db,
    );
    await expect(submitCode(requestId, code)).rejects.toThrow('code-expired');
  });

  test('ten failures lock the number across resends', async () => {
    const { requestId, code } = await failAttempts(generateMobile(), 10);
    await expect(submitCode(requestId, code)).rejects.toThrow('code-attempt-limit');
  });

  test('a locked number keeps its devices signed in', async () => {
    const session = await signIn(environment);
    await failAttempts(session.mobile, 10);
    expect(await session.call(signInApi.getAccount)).toMatchObject({ id: session.userId });
  });
});

describe('sending a code', () => {
  test('a second send within 60 seconds is refused with Retry-After', async () => {
    await requestCode('+919876500001');
    const response = await request(environment.apiUrl)
      .post('/v1/sign-in/codes')
      .send({ mobile: '098765 00001', language: 'en' });
    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(30);
  });

  test('the sixth send to a number in an hour is refused', async () => {
    const mobile = generateMobile();
    for (let index = 0; index < 5; index++) {
      await requestCode(mobile);
      await skipResendDelay();
    }
    await expect(requestCode(mobile)).rejects.toThrow('code-send-limit');
  });

  test('sends from one address are capped across numbers', async () => {
    for (let index = 0; index < 12; index++) await requestCode();
    await expect(requestCode()).rejects.toThrow('code-send-limit');
  });

  test('a failed delivery can be retried at once', async () => {
    const mobile = generateMobile();
    environment.inbox.smsMode = 'down';
    onTestFinished(() => {
      environment.inbox.smsMode = 'normal';
    });
    await expect(requestCode(mobile)).rejects.toThrow('code-not-sent');
    environment.inbox.smsMode = 'normal';
    expect((await requestCode(mobile)).code).toMatch(/^\d{6}$/);
  });
});
