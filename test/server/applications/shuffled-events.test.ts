import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDeliveredApplication } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

const STATUS_PATHS = [
  ['under-review', 'approved'],
  ['under-review', 'rejected'],
  ['under-review', 'approved', 'disbursed'],
];

/** Each status of a path one or more times, in any order. Some repeats have a new webhook id. */
const scenarioArbitrary = fc.constantFrom(...STATUS_PATHS).chain((path) => {
  const repeatArbitrary = fc.record({ status: fc.constantFrom(...path), copyIndex: fc.nat(1) });
  return fc.array(repeatArbitrary, { maxLength: 5 }).chain((repeats) => {
    const webhooks = [...path.map((status) => ({ status, copyIndex: 0 })), ...repeats];
    return fc.record({
      path: fc.constant(path),
      webhooks: fc.shuffledSubarray(webhooks, { minLength: webhooks.length }),
    });
  });
});

function sendWebhook({ id, lender }, { status, copyIndex }) {
  const event = { applicationId: id, status, reason: 'Policy', disbursedAmount: 197_640 };
  return lender.sendEvent(event, `${id}-${status}-${copyIndex}`);
}

async function expectFinalState({ fetchApplication }, path) {
  const { status, history } = await fetchApplication();
  expect(status).toBe(path.at(-1));
  expect(history.map((entry) => entry.status)).toEqual(['submitted', ...path]);
}

async function listNotificationNames({ listNotifications }) {
  return (await listNotifications()).map(({ name }) => name);
}

test('shuffled and repeated events reach the final state with one notification per change', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ path, webhooks }) => {
    const application = await createDeliveredApplication(environment);
    const expectedChanges = [];
    for (const webhook of webhooks) {
      await sendWebhook(application, webhook);
      const isAdvance = path.indexOf(webhook.status) > path.indexOf(expectedChanges.at(-1));
      if (isAdvance) expectedChanges.push(webhook.status);
    }
    await expectFinalState(application, path);
    expect(await listNotificationNames(application)).toEqual(expectedChanges);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('the same holds when all the events arrive at once', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ path, webhooks }) => {
    const application = await createDeliveredApplication(environment);
    const outcomes = await Promise.all(
      webhooks.map((webhook) => sendWebhook(application, webhook)),
    );
    const appliedStatuses = webhooks
      .filter((_webhook, index) => outcomes[index] === 'applied')
      .map(({ status }) => status);
    await expectFinalState(application, path);
    expect(outcomes).not.toContain('unacknowledged');
    expect(await listNotificationNames(application)).toEqual(
      path.filter((status) => appliedStatuses.includes(status)),
    );
  });
  await fc.assert(property, { seed: 2, numRuns: 15 });
});
