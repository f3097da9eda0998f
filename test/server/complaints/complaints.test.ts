import {
  complaintsApi,
  MAX_UNANSWERED_COMPLAINTS,
  type ComplaintInput,
} from '@app/core/api/complaints.ts';
import { notificationsApi } from '@app/core/api/notifications.ts';
import { getStartOfDay } from '@app/core/calendar.ts';
import { signIn, type Session } from '@app/dev/borrowers/steps/sign-in.ts';
import {
  notifyOverdueComplaints,
  replyToComplaint,
} from '@app/server/features/complaints/service.ts';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { setUpEnvironment, TEST_START_TIME } from '../../support/environment.ts';

const environment = setUpEnvironment();
let borrower: Session;

beforeEach(async () => {
  environment.clock.setTime(TEST_START_TIME);
  borrower = await signIn(environment);
});

function fileComplaint(overrides: Partial<ComplaintInput> = {}) {
  const body = { lenderId: null, description: 'The fee was higher than shown.', ...overrides };
  return borrower.call(complaintsApi.fileComplaint, { body });
}

function sendReply(complaintId: string, expectedVersion = 1) {
  return replyToComplaint(environment.context, complaintId, {
    expectedVersion,
    reply: 'It is refunded.',
  });
}

async function listComplaints() {
  return (await borrower.call(complaintsApi.listComplaints)).complaints;
}

async function listNotificationTemplates() {
  const { notifications } = await borrower.call(notificationsApi.listNotifications);
  return notifications
    .map(({ template }) => template)
    .filter((template) => template.startsWith('complaints:'));
}

async function runSweepsOn(day: string) {
  environment.clock.setTime(getStartOfDay(day));
  await environment.runDueWork();
}

test('a complaint starts its 30 days', async () => {
  expect(await fileComplaint({ lenderId: 'kite' })).toMatchObject({
    lenderName: 'Kite Sample Credit',
    status: 'open',
    dueOn: '2027-02-11',
    daysLeft: 30,
    ombudsman: null,
  });
});

test('a double tap files one complaint', async () => {
  await Promise.all([fileComplaint(), fileComplaint(), fileComplaint()]);
  expect(await listComplaints()).toHaveLength(1);
});

test('lists the newest first', async () => {
  const first = await fileComplaint();
  const second = await fileComplaint({ lenderId: 'kite' });
  expect(await listComplaints()).toEqual([second, first]);
});

test.each([
  ['required', ' \u0000 '],
  ['too-long', 'x'.repeat(2001)],
])('refuses a description with the problem %s', async (problem, description) => {
  await expect(fileComplaint({ description })).rejects.toMatchObject({
    fields: { description: problem },
  });
});

test('refuses an unknown lender', async () => {
  await expect(fileComplaint({ lenderId: 'unknown' })).rejects.toThrow('not-found');
});

test('bounds the unanswered complaints of one borrower', async () => {
  for (let index = 0; index < MAX_UNANSWERED_COMPLAINTS; index += 1) {
    await fileComplaint({ description: `Complaint ${index}` });
  }
  await expect(fileComplaint()).rejects.toThrow('too-many-complaints');
});

test("hides another borrower's complaint", async () => {
  const { id: complaintId } = await fileComplaint();
  const otherBorrower = await signIn(environment);
  await expect(
    otherBorrower.call(complaintsApi.getComplaint, { params: { complaintId } }),
  ).rejects.toThrow('not-found');
});

test('a reply is shown with the RBI route', async () => {
  await sendReply((await fileComplaint()).id);
  expect(await listComplaints()).toMatchObject([
    { status: 'answered', reply: 'It is refunded.', ombudsman: { lastDay: '2027-04-12' } },
  ]);
});

test.each([1, 2])('refuses a second reply to version %i', async (expectedVersion) => {
  const { id } = await fileComplaint();
  await sendReply(id);
  await expect(sendReply(id, expectedVersion)).rejects.toThrow('edit-conflict');
});

test('an answered complaint notifies of the reply and never becomes overdue', async () => {
  await sendReply((await fileComplaint()).id);
  await runSweepsOn('2027-02-12');
  expect(await listNotificationTemplates()).toEqual(['complaints:notifications.answered']);
});

test('sends no overdue notification on the 30th day', async () => {
  await fileComplaint();
  await runSweepsOn('2027-02-11');
  expect(await listNotificationTemplates()).toEqual([]);
});

test('sends one overdue notification after the 30th day', async () => {
  await fileComplaint();
  await runSweepsOn('2027-02-12');
  await runSweepsOn('2027-02-12');
  expect(await listNotificationTemplates()).toEqual(['complaints:notifications.overdue']);
});

test('notifies a backlog of overdue complaints in transactions of 100', async () => {
  const { db } = environment.context;
  const { userId } = borrower;
  await notifyOverdueComplaints(environment.context);
  const complaint = { userId, description: 'Nobody replied.', filedOn: '2026-11-01' };
  await db.insertInto('complaints').values(Array(250).fill(complaint)).execute();
  await notifyOverdueComplaints(environment.context);

  // xmin is the id of the transaction that inserted the row.
  const { rows } = await sql`
    select count(*) from notifications
    where "userId" = ${userId} and template = 'complaints:notifications.overdue'
    group by xmin::text order by count desc
  `.execute(db);
  expect(rows).toEqual([{ count: 100 }, { count: 100 }, { count: 50 }]);
});
