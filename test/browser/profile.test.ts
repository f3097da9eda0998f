import { profileApi } from '@app/core/api/profile.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower, signIn, type Session } from '@app/dev/borrowers/steps/sign-in.ts';
import { describe, expect, test } from 'vitest';
import { restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import {
  chooseOption,
  fillProfileForm,
  getButton,
  getTextbox,
} from '../support/onboarding-steps.ts';

const environment = setUpBrowser();

async function fetchProfile(borrower: Session) {
  return (await borrower.call(profileApi.getProfile)).profile;
}

async function openProfileSetup() {
  const borrower = await signIn(environment);
  return { borrower, page: await environment.openApp({ borrower }) };
}

async function openProfileEditor(borrower: Session) {
  const page = await environment.openApp({ borrower, path: '/settings' });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  return page;
}

test('acceptance check 2: a 20-year-old sees an age gap, and Offers stays disabled', async () => {
  const { page } = await openProfileSetup();

  await fillProfileForm(page, { 'Date of birth': '13/01/2006' });

  await waitForText(page, 'You must be at least 21 years old');
  await getButton(page, 'Save and continue').click();
  expect(await getButton(page, 'Offers').isDisabled()).toBe(true);
  await waitForText(page, 'You must be at least 21 years old');
});

describe('Profile setup', () => {
  test('saves input as people type it', async () => {
    const { page, borrower } = await openProfileSetup();
    await fillProfileForm(page, {
      'Full name': ' Lakshmi ',
      'Date of birth': '5 Aug 1990',
      PAN: 'abcpe 1234 f',
      'Monthly income': '1.2 lakh',
      'PIN code': '560 001',
    });

    await getButton(page, 'Save and continue').click();

    await expect
      .poll(() => fetchProfile(borrower))
      .toMatchObject({
        fullName: 'Lakshmi',
        birthDate: '1990-08-05',
        maskedPan: '••••••234F',
        monthlyIncome: 120_000,
        pincode: '560001',
      });
  });

  test('inserts the slashes of a date typed on the number pad, and echoes it', async () => {
    const { page } = await openProfileSetup();

    await getTextbox(page, 'Date of birth').pressSequentially('05081990');

    expect(await getTextbox(page, 'Date of birth').inputValue()).toBe('05/08/1990');
    await waitForText(page, 'That is 5 Aug 1990');
  });

  test('shows the error of a field when it loses focus', async () => {
    const { page } = await openProfileSetup();

    await getTextbox(page, 'PAN').fill('ABC123');
    await getTextbox(page, 'PAN').blur();

    await waitForText(page, 'A PAN has 5 letters, 4 digits and 1 letter');
  });

  test('hints at a PAN whose fourth letter is not P, and still saves it', async () => {
    const { page, borrower } = await openProfileSetup();
    await fillProfileForm(page, { PAN: 'ABCDE1234F' });
    await waitForText(page, 'Check this PAN');

    await getButton(page, 'Save and continue').click();

    await expect.poll(() => fetchProfile(borrower)).not.toBeNull();
  });

  test('asks the self-employed for a business name', async () => {
    const { page } = await openProfileSetup();

    await chooseOption(page, 'Type of work', 'Self-employed');

    await getTextbox(page, 'Business name').waitFor();
  });

  test('saves nothing for someone under 18', async () => {
    const { page, borrower } = await openProfileSetup();
    await fillProfileForm(page, { 'Date of birth': '13/01/2009' });

    await getButton(page, 'Save and continue').click();

    await waitForText(page, 'You must be 18 or older');
    await waitForText(page, 'Check the marked answers');
    expect(await fetchProfile(borrower)).toBeNull();
  });

  test('keeps the answers through a failed save', async () => {
    const { page, borrower } = await openProfileSetup();
    await fillProfileForm(page);
    environment.gateway.mode = 'down';
    await getButton(page, 'Save and continue').click();
    await waitForText(page, 'We could not reach our server');

    environment.gateway.mode = 'normal';
    await getButton(page, 'Save and continue').click();

    await expect.poll(() => fetchProfile(borrower)).toMatchObject({ fullName: 'Asha Verma' });
  });
});

describe('editing the profile', () => {
  test('shows the change in Settings', async () => {
    const page = await openProfileEditor(await registerBorrower(environment));

    await getTextbox(page, 'Full name').fill('Asha Rani Verma');
    await getButton(page, 'Save').click();

    await page.getByRole('button', { name: 'Asha Rani Verma' }).waitFor();
  });

  test('leaves without a question after saving input that the server reformats', async () => {
    const page = await openProfileEditor(await registerBorrower(environment));

    await getTextbox(page, 'Monthly income').fill('90000');
    await getButton(page, 'Save').click();

    await page.waitForURL('/settings');
  });

  test('keeps unsaved input when the borrower chooses to keep editing', async () => {
    const page = await openProfileEditor(await registerBorrower(environment));
    await getTextbox(page, 'Employer name').fill('New Employer');

    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();

    expect(await getTextbox(page, 'Employer name').inputValue()).toBe('New Employer');
  });

  test('leaves when the borrower chooses to discard', async () => {
    const page = await openProfileEditor(await registerBorrower(environment));
    await getTextbox(page, 'Employer name').fill('New Employer');

    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();

    await page.waitForURL('/settings');
  });

  test('replaces cached values that another device has changed', async () => {
    const borrower = await registerBorrower(environment);
    const page = await openProfileEditor(borrower);
    await getTextbox(page, 'Monthly income').waitFor();
    await borrower.call(profileApi.saveProfile, {
      body: { ...borrower.profile, monthlyIncome: 99_000 },
    });

    await restartApp(page, '/profile');

    await expect.poll(() => getTextbox(page, 'Monthly income').inputValue()).toBe('99,000');
  });

  test('locks a verified identity and saves the other fields', async () => {
    const borrower = await registerBorrower(environment);
    await checkScore(environment, borrower);
    const page = await openProfileEditor(borrower);
    await waitForText(page, 'Verified by CIBIL');
    expect(await getTextbox(page, 'Full name').count()).toBe(0);

    await getTextbox(page, 'Monthly income').fill('90k');
    await getButton(page, 'Save').click();

    await expect.poll(() => fetchProfile(borrower)).toMatchObject({ monthlyIncome: 90_000 });
  });
});
