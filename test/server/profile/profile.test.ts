import { notificationsApi } from '@app/core/api/notifications.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import {
  markIdentityVerified,
  requireFullProfile,
  unlockIdentity,
} from '@app/server/features/profile/service.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
let borrower;
beforeEach(async () => {
  borrower = await registerBorrower(environment);
});

async function saveProfile(changes, session = borrower) {
  return (await session.call(profileApi.saveProfile, { body: { ...borrower.profile, ...changes } }))
    .profile;
}
const getStoredProfile = () => requireFullProfile(environment.context, borrower.userId);

describe('saving', () => {
  test('typed input is stored in its clean form', async () => {
    const profile = await saveProfile({
      fullName: '  Asha \u0000  Verma ',
      birthDate: '5 Mar 1994',
      pan: ' abcpd 1234 e',
      monthlyIncome: 'Rs. 25,000/-',
      pincode: '५६० ००१',
    });
    expect(profile).toMatchObject({
      fullName: 'Asha Verma',
      birthDate: '1994-03-05',
      maskedPan: '••••••234E',
      monthlyIncome: 25_000,
      pincode: '560001',
    });
  });

  test('every invalid field is named with its problem', async () => {
    await expect(
      saveProfile({ fullName: ' ', pan: 'ABCP01234E', birthDate: '31/02/1994' }),
    ).rejects.toMatchObject({
      fields: { fullName: 'required', pan: 'pan-format', birthDate: 'date-does-not-exist' },
    });
  });

  test('a one-word name is valid', async () => {
    expect((await saveProfile({ fullName: 'मीना' })).fullName).toBe('मीना');
  });

  test('an ineligible adult is saved with the gaps', async () => {
    const profile = await saveProfile({ birthDate: '2006-06-01', monthlyIncome: 14_999 });
    expect(profile.eligibilityGaps).toEqual(['below-minimum-age', 'income-too-low']);
  });

  test('nothing is saved for someone under 18', async () => {
    const minor = await signIn(environment);
    await expect(saveProfile({ birthDate: '2009-01-13' }, minor)).rejects.toThrow('under-age');
    expect((await minor.call(profileApi.getProfile)).profile).toBeNull();
  });

  test('an edit without a PAN keeps the stored one', async () => {
    await saveProfile({ pan: undefined, monthlyIncome: 90_000 });
    expect((await getStoredProfile()).pan).toBe(borrower.profile.pan);
  });

  test('saving the same values keeps the version', async () => {
    await saveProfile({});
    expect((await getStoredProfile()).version).toBe(1);
  });
});

describe('identity verification', () => {
  const verifyIdentity = ({ userId }) => markIdentityVerified(environment.context, userId, 1);

  test.each([{ fullName: 'Other Name' }, { birthDate: '1990-01-01' }, { pan: 'ZZZPZ0000Z' }])(
    'it locks %o',
    async (changes) => {
      await verifyIdentity(borrower);
      await expect(saveProfile(changes)).rejects.toThrow('identity-locked');
    },
  );

  test('staff can unlock it', async () => {
    await verifyIdentity(borrower);
    await unlockIdentity(environment.context, borrower.userId);
    expect((await saveProfile({ fullName: 'Asha Rao' })).fullName).toBe('Asha Rao');
  });

  test('it fails if the identity was edited during the challenge', async () => {
    await saveProfile({ pan: 'ZZZPZ0001Z' });
    expect(await verifyIdentity(borrower)).toBe(false);
  });

  test("typing a stranger's PAN does not affect their account", async () => {
    await verifyIdentity(borrower);
    await registerBorrower(environment, { pan: borrower.profile.pan });
    expect((await getStoredProfile()).isIdentityVerified).toBe(true);
  });

  test('verifying a PAN on a second account moves it and tells the first', async () => {
    await verifyIdentity(borrower);
    await verifyIdentity(await registerBorrower(environment, { pan: borrower.profile.pan }));
    expect((await getStoredProfile()).isIdentityVerified).toBe(false);
    const { notifications } = await borrower.call(notificationsApi.listNotifications);
    expect(notifications).toMatchObject([{ template: 'profile:notifications.panMoved' }]);
  });
});
