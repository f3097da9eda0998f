import { getThread, withdrawApplication } from '@app/dev/borrowers/steps/applications.ts';
import { afterEach, expect, test } from 'vitest';
import { openApplication } from '../support/application-steps.ts';
import { LENDER_NAME } from '../support/applications.ts';
import { setUpBrowser, waitForText } from '../support/browser.ts';
import { getButton, getTextbox } from '../support/onboarding-steps.ts';

const environment = setUpBrowser();
afterEach(() => environment.lenders.resetBehaviour());

const getComposer = (page) => getTextbox(page, `Message to ${LENDER_NAME}`);

async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

test("a message reaches the lender, and the lender's reply appears without a refresh", async () => {
  const { id, lender, page } = await openApplication(environment, '/messages');
  await sendMessage(page, 'When will you decide?');
  await waitForText(page, /· Sent$/);
  expect(lender.findApplication(id).messages).toEqual(['When will you decide?']);
  expect(await getComposer(page).inputValue()).toBe('');
  await lender.sendReply(id, 'By <i>Friday</i>.');
  await waitForText(page, 'By <i>Friday</i>.');
});

test('the tracker counts unread messages until the thread is opened', async () => {
  const { id, lender, page } = await openApplication(environment);
  await lender.sendReply(id, 'Hello.');
  await lender.sendReply(id, 'Please confirm your employer.');
  await page.getByRole('button', { name: '2 new messages' }).click();
  await waitForText(page, 'Please confirm your employer.');
  await getButton(page, 'Back').click();
  await getButton(page, 'Messages').waitFor();
});

test('a message goes from sending to not sent, and can be sent again', async () => {
  const { id, borrower, lender, page } = await openApplication(environment, '/messages');
  lender.setBehaviour({ availability: 'down' });
  await sendMessage(page, 'Hello');
  await waitForText(page, 'Sending. The lender is not answering yet');
  while ((await getThread(borrower, id)).messages[0].delivery.status === 'pending') {
    await environment.drainJobs();
  }
  await waitForText(page, /· Not sent$/);
  lender.setBehaviour({ availability: 'up' });
  await getButton(page, 'Send again').click();
  await waitForText(page, /· Sent$/);
});

test('after a lost reply the draft is kept, and sending it again adds no second message', async () => {
  const { id, borrower, page } = await openApplication(environment, '/messages');
  let hasDroppedReply = false;
  await page.route('**/v1/applications/*/messages', async (route) => {
    if (route.request().method() !== 'POST' || hasDroppedReply) return route.continue();
    hasDroppedReply = true;
    await route.fetch();
    await route.abort();
  });
  await sendMessage(page, 'Hello');
  await waitForText(page, /· Sent$/);
  await getButton(page, 'Send').click();
  await expect.poll(() => getComposer(page).inputValue()).toBe('');
  expect((await getThread(borrower, id)).messages).toHaveLength(1);
});

test('sending is disabled under the offline banner and comes back by itself', async () => {
  const { page } = await openApplication(environment, '/messages');
  await getComposer(page).fill('Hello');
  environment.gateway.mode = 'down';
  await waitForText(page, 'You are offline');
  expect(await getButton(page, 'Send').isDisabled()).toBe(true);
  environment.gateway.mode = 'normal';
  await getButton(page, 'Send').click();
  await waitForText(page, /· Sent$/);
});

test('the thread of a withdrawn application takes no message', async () => {
  const { id, borrower, page } = await openApplication(environment, '/messages');
  await withdrawApplication(borrower, id);
  await waitForText(page, 'Messaging has ended');
  expect(await getComposer(page).count()).toBe(0);
});
