import { randomUUID } from 'node:crypto';
import { applicationsApi, MAX_MESSAGE_COUNT } from '@app/core/api/applications.ts';
import {
  getThread,
  sendMessage,
  withdrawApplication,
} from '@app/dev/borrowers/steps/applications.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { afterEach, expect, test } from 'vitest';
import { createDeliveredApplication, exhaustDeliveryAttempts } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment({ settings: { WRITES_PER_MINUTE: '1000' } });
afterEach(() => environment.lenders.resetBehaviour());

async function listDeliveryStatuses(borrower, applicationId) {
  const { messages } = await getThread(borrower, applicationId);
  return messages.map(({ delivery }) => delivery.status);
}

test('a message is pending until the lender acknowledges it', async () => {
  const { id, borrower, lender } = await createDeliveredApplication(environment);
  await sendMessage(borrower, id, ' नमस्ते\nWhen will you decide? ');
  expect(await listDeliveryStatuses(borrower, id)).toEqual(['pending']);
  await environment.drainJobs();
  expect(await listDeliveryStatuses(borrower, id)).toEqual(['delivered']);
  expect(lender.findApplication(id).messages).toEqual(['नमस्ते\nWhen will you decide?']);
});

test('concurrent requests with one requestId add one message', async () => {
  const { id, borrower } = await createDeliveredApplication(environment);
  const requestId = randomUUID();
  await Promise.all([1, 2, 3].map(() => sendMessage(borrower, id, 'Hello', requestId)));
  expect(await listDeliveryStatuses(borrower, id)).toHaveLength(1);
});

test('a failed message does not block the next, and can be sent again', async () => {
  const { id, borrower, lender } = await createDeliveredApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await sendMessage(borrower, id, 'first');
  await exhaustDeliveryAttempts(environment);
  lender.setBehaviour({ availability: 'up' });
  await sendMessage(borrower, id, 'second');
  await environment.drainJobs();
  expect(await listDeliveryStatuses(borrower, id)).toEqual(['failed', 'delivered']);

  await borrower.call(applicationsApi.retryDeliveries, { params: { applicationId: id } });
  await environment.drainJobs();
  expect(await listDeliveryStatuses(borrower, id)).toEqual(['delivered', 'delivered']);
});

test("a lender's repeated webhook adds one message and one notification", async () => {
  const { id, lender, fetchApplication, listNotifications } =
    await createDeliveredApplication(environment);
  lender.setBehaviour({ isRepeating: true });
  await lender.sendReply(id);
  expect(await fetchApplication()).toMatchObject({ unreadCount: 1 });
  expect(await listNotifications()).toMatchObject([{ name: 'message' }]);
});

test('marking as read leaves a message that arrived after the thread was fetched', async () => {
  const { id, borrower, lender, fetchApplication } = await createDeliveredApplication(environment);
  await lender.sendReply(id, 'first');
  const { messages } = await getThread(borrower, id);
  await lender.sendReply(id, 'second');
  await borrower.call(applicationsApi.markMessagesRead, {
    params: { applicationId: id },
    body: { toId: messages[0].id },
  });
  expect(await fetchApplication()).toMatchObject({ unreadCount: 1 });
});

test('a withdrawn application takes no message', async () => {
  const { id, borrower } = await createDeliveredApplication(environment);
  await withdrawApplication(borrower, id);
  await expect(sendMessage(borrower, id, 'Hello')).rejects.toMatchObject({
    code: 'messaging-closed',
  });
});

test('a rejected application still takes a message', async () => {
  const { id, borrower, lender } = await createDeliveredApplication(environment);
  await lender.rejectApplication(id);
  expect(await sendMessage(borrower, id, 'Why?')).toMatchObject({ messages: [{ body: 'Why?' }] });
});

test.each([
  ['required', ' \n '],
  ['too-long', 'a'.repeat(2001)],
])('refuses a message with the problem %s', async (problem, body) => {
  const { id, borrower } = await createDeliveredApplication(environment);
  await expect(sendMessage(borrower, id, body)).rejects.toMatchObject({
    fields: { body: problem },
  });
});

test('refuses a message beyond the limit of the thread', async () => {
  const { id, borrower } = await createDeliveredApplication(environment);
  for (let index = 0; index < MAX_MESSAGE_COUNT; index++) await sendMessage(borrower, id, 'Hello');
  await expect(sendMessage(borrower, id, 'Hello')).rejects.toMatchObject({
    code: 'message-limit-reached',
  });
  await withdrawApplication(borrower, id);
});

test('another borrower can neither read nor write the thread', async () => {
  const { id } = await createDeliveredApplication(environment);
  const otherBorrower = await registerBorrower(environment);
  await expect(getThread(otherBorrower, id)).rejects.toMatchObject({ code: 'not-found' });
  await expect(sendMessage(otherBorrower, id, 'Hello')).rejects.toMatchObject({
    code: 'not-found',
  });
});
