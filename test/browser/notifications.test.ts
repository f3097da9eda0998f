import { NOTIFICATION_PAGE_SIZE, notificationsApi } from '@app/core/api/notifications.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { sendNotification } from '@app/server/features/notifications/service.ts';
import { expect, test } from 'vitest';
import { getVisibleText, setUpBrowser, waitForText } from '../support/browser.ts';
import { getButton } from '../support/onboarding-steps.ts';

const environment = setUpBrowser();

const PROFILE_NOTIFICATION = {
  template: 'profile:notifications.identityUnlocked',
  subject: { kind: 'profile' },
} as const;

const DOCUMENT_NOTIFICATION = {
  template: 'documentReview:notifications.pan-rejected',
  params: { reason: '<b>Blurred</b> $t(common:appName) {{reason}}' },
  subject: { kind: 'documents' },
} as const;

const FULL_PAGE = Array.from({ length: NOTIFICATION_PAGE_SIZE }, () => PROFILE_NOTIFICATION);

/** `notifications` are oldest first. */
async function openInbox(notifications: Parameters<typeof sendNotification>[2][]) {
  const borrower = await registerBorrower(environment);
  for (const notification of notifications) {
    await sendNotification(environment.context, borrower.userId, notification);
  }
  const page = await environment.openApp({ borrower });
  await page.getByRole('button', { name: 'Notifications' }).click();
  return { page, borrower };
}

test('an empty inbox says what will appear in it', async () => {
  const { page } = await openInbox([]);

  await waitForText(page, 'We will tell you here when your report changes');
});

test('a notification opens its subject', async () => {
  const { page } = await openInbox([DOCUMENT_NOTIFICATION]);

  await page.getByRole('button', { name: 'Please upload your PAN card again' }).click();

  await page.waitForURL('/documents');
});

test('opening a notification lowers the unread count in the inbox and on Home', async () => {
  const { page } = await openInbox([PROFILE_NOTIFICATION, DOCUMENT_NOTIFICATION]);

  await page.getByRole('button', { name: 'Please upload your PAN card again' }).click();
  await page.waitForURL('/documents');
  await getButton(page, 'Back').click();

  await waitForText(page, '1 unread');
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications, 1 unread').waitFor();
});

test('a notification of a kind that this version lacks gets a general text', async () => {
  const { page } = await openInbox([
    { template: 'savings:notifications.opened', subject: { kind: 'savings' } },
  ]);

  await waitForText(page, 'You have an update');
});

test('a parameter is shown as literal text', async () => {
  const { page } = await openInbox([DOCUMENT_NOTIFICATION]);

  await waitForText(page, DOCUMENT_NOTIFICATION.params.reason);
});

test('"Mark all as read" also covers pages that are not loaded', async () => {
  const { page, borrower } = await openInbox([DOCUMENT_NOTIFICATION, ...FULL_PAGE]);

  await getButton(page, 'Mark all as read').click();

  await expect.poll(() => getVisibleText(page, 'Unread').count()).toBe(0);
  const { unreadCount } = await borrower.call(notificationsApi.listNotifications, { query: {} });
  expect(unreadCount).toBe(0);
});

test('scrolling to the end loads the next page', async () => {
  const { page } = await openInbox([DOCUMENT_NOTIFICATION, ...FULL_PAGE]);
  await getVisibleText(page, '51 unread').hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return getVisibleText(page, 'Please upload your PAN card again').count();
    })
    .toBe(1);
});
