import { notificationsApi } from '@app/core/api/notifications.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import {
  generateMobile,
  registerBorrower,
  signIn,
  verifyEmail,
} from '@app/dev/borrowers/steps/sign-in.ts';
import { hasConsent, withdrawConsent } from '@app/server/features/consents/service.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
let owner;
beforeEach(async () => {
  owner = await registerBorrower(environment);
});

async function signInAfterDays(dayCount, mobile = owner.mobile) {
  environment.clock.advanceDays(dayCount);
  await environment.resetRateLimits();
  return signIn(environment, mobile);
}

async function listNotificationTemplates(session) {
  const { notifications } = await session.call(notificationsApi.listNotifications);
  return notifications.map(({ template }) => template);
}

const submitPan = (session, pan) => session.call(signInApi.passPanCheck, { body: { pan } });
const startFreshAccount = (session) =>
  session.call(signInApi.startFreshAccount, { body: { language: 'en' } });

describe('a number that may have a new owner', () => {
  test('no PAN is asked within 90 days', async () => {
    expect((await signInAfterDays(89)).account.restriction).toBeNull();
  });

  test('after 90 days the profile is closed until the PAN is given', async () => {
    const session = await signInAfterDays(91);
    await expect(session.call(profileApi.getProfile)).rejects.toThrow('pan-check-required');
    await submitPan(session, owner.profile.pan.toLowerCase());
    expect((await session.call(profileApi.getProfile)).profile.fullName).toBe(
      owner.profile.fullName,
    );
  });

  test("the owner's e-mail address is hidden before the PAN check", async () => {
    await verifyEmail(environment, owner, 'owner@mail.example');
    expect((await signInAfterDays(91)).account.email).toBeNull();
  });

  test("a stranger's sign-in does not restore the owner's withdrawn consent", async () => {
    await withdrawConsent(environment.context, owner.userId, { purpose: 'bureau' });
    await signInAfterDays(91);
    expect(await hasConsent(environment.context, owner.userId, { purpose: 'bureau' })).toBe(false);
  });

  test('the sixth PAN of a day is refused even if right', async () => {
    const session = await signInAfterDays(91);
    for (let index = 0; index < 5; index++)
      await expect(submitPan(session, 'ZZZPZ0000Z')).rejects.toThrow('pan-incorrect');
    await expect(submitPan(session, owner.profile.pan)).rejects.toThrow('pan-attempt-limit');
  });

  test('a fresh account takes the number and none of the data', async () => {
    const { account } = await startFreshAccount(await signInAfterDays(91));
    expect(account).toMatchObject({ mobile: owner.mobile, hasProfile: false, restriction: null });
    expect(await owner.call(signInApi.getAccount)).toMatchObject({
      mobile: null,
      hasProfile: true,
    });
  });

  test('the owner is notified when a fresh account takes the number', async () => {
    await startFreshAccount(await signInAfterDays(91));
    expect(await listNotificationTemplates(owner)).toEqual([
      'profile:notifications.mobileDetached',
    ]);
  });

  test('a session that owes no PAN check cannot start a fresh account', async () => {
    await expect(startFreshAccount(owner)).rejects.toThrow('pan-check-not-required');
  });

  test('an idle account without a profile is not handed to the next holder', async () => {
    const previous = await signIn(environment);
    expect((await signInAfterDays(91, previous.mobile)).userId).not.toBe(previous.userId);
  });
});

describe('changing the number', () => {
  async function changeMobile(mobile, pan = owner.profile.pan) {
    const { requestId } = await owner.call(signInApi.requestMobileChangeCode, {
      body: { mobile, pan },
    });
    return owner.call(signInApi.changeMobile, {
      body: { requestId, code: environment.inbox.getLatestCode(mobile) },
    });
  }

  test('the new number opens the same account', async () => {
    const { mobile } = await changeMobile(generateMobile());
    expect((await signIn(environment, mobile)).userId).toBe(owner.userId);
  });

  test('the borrower is notified', async () => {
    await changeMobile(generateMobile());
    expect(await listNotificationTemplates(owner)).toEqual(['profile:notifications.mobileChanged']);
  });

  test('it needs the PAN', async () => {
    await expect(changeMobile(generateMobile(), 'ZZZPZ0000Z')).rejects.toThrow('pan-incorrect');
  });

  test("an active account's number cannot be taken", async () => {
    const other = await registerBorrower(environment);
    await expect(changeMobile(other.mobile)).rejects.toThrow('mobile-in-use');
  });
});
