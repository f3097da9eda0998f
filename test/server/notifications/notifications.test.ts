import { notificationsApi } from '@app/core/api/notifications.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { signIn, verifyEmail } from '@app/dev/borrowers/steps/sign-in.ts';
import { runInTransaction } from '@app/server/context.ts';
import { sendNotification } from '@app/server/features/notifications/service.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
let borrower;
beforeEach(async () => {
  environment.inbox.mailMode = 'normal';
  borrower = await signIn(environment);
});

function notifyBorrower(context = environment.context) {
  return sendNotification(context, borrower.userId, {
    template: 'documentReview:notifications.pan-rejected',
    params: { reason: 'Private detail' },
    subject: { kind: 'documents' },
  });
}
const listInbox = (query = {}) => borrower.call(notificationsApi.listNotifications, { query });

describe('the inbox', () => {
  test('a notification rolls back with its transaction', async () => {
    const transaction = runInTransaction(environment.context, async (context) => {
      await notifyBorrower(context);
      throw new Error('rollback');
    });
    await expect(transaction).rejects.toThrow('rollback');
    expect((await listInbox()).notifications).toEqual([]);
  });

  test('marking as read leaves a later notification unread', async () => {
    await notifyBorrower();
    const [{ id }] = (await listInbox()).notifications;
    await notifyBorrower();
    await borrower.call(notificationsApi.markNotificationsRead, { body: { fromId: id, toId: id } });
    expect((await listInbox()).unreadCount).toBe(1);
  });

  test('the second page continues after the first', async () => {
    for (let index = 0; index < 52; index++) await notifyBorrower();
    const firstPage = (await listInbox()).notifications;
    expect((await listInbox({ beforeId: firstPage.at(-1).id })).notifications).toHaveLength(2);
  });
});

describe('e-mail', () => {
  beforeEach(async () => {
    await verifyEmail(environment, borrower, `${borrower.userId}@mail.example`);
    Object.assign(environment.inbox, { messages: [], mailAttemptCount: 0 });
  });

  async function notifyAndDeliver() {
    await notifyBorrower();
    await environment.drainJobs();
    return environment.inbox.messages;
  }

  test("is written in the borrower's language", async () => {
    await borrower.call(signInApi.updatePreferences, { body: { language: 'hi' } });
    expect(await notifyAndDeliver()).toMatchObject([{ subject: 'अपना पैन कार्ड फिर से अपलोड करें' }]);
  });

  test('carries none of the parameters', async () => {
    const [mail] = await notifyAndDeliver();
    expect(mail.text).not.toContain('Private detail');
  });

  test('follows the toggle', async () => {
    await borrower.call(signInApi.updatePreferences, { body: { emailApplicationUpdates: false } });
    expect(await notifyAndDeliver()).toEqual([]);
  });

  test('does not go to an unverified address', async () => {
    await borrower.call(signInApi.requestEmailCode, { body: { email: 'unverified@mail.example' } });
    expect((await notifyAndDeliver()).at(-1).recipient).toBe(`${borrower.userId}@mail.example`);
  });

  test('is sent by a retry once the mail server is back', async () => {
    environment.inbox.mailMode = 'down';
    await notifyAndDeliver();
    environment.inbox.mailMode = 'normal';
    await environment.drainJobs();
    expect(environment.inbox.messages).toHaveLength(1);
  });

  test('is retried three times and then logged', async () => {
    environment.inbox.mailMode = 'down';
    await notifyBorrower();
    for (let index = 0; index < 6; index++) await environment.drainJobs();
    expect(environment.inbox.mailAttemptCount).toBe(4);
    expect(
      environment.logLines.filter((line) => line.includes('job failed permanently')),
    ).toHaveLength(1);
  });
});
