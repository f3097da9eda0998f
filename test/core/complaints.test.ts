import { getComplaintProgress } from '@app/core/complaints.ts';
import { expect, test } from 'vitest';

const UNANSWERED = { filedOn: '2027-01-01', repliedOn: null };

test.each([
  ['2027-01-01', 30],
  ['2027-01-31', 0],
])('on %s a complaint is open with %i days left', (today, daysLeft) => {
  expect(getComplaintProgress(UNANSWERED, today)).toEqual({
    status: 'open',
    dueOn: '2027-01-31',
    daysLeft,
    ombudsman: null,
  });
});

test('the RBI route opens on the 31st day without a reply', () => {
  expect(getComplaintProgress(UNANSWERED, '2027-02-01')).toMatchObject({
    status: 'overdue',
    ombudsman: { lastDay: '2027-05-01', isExpired: false },
  });
});

test('a reply opens the RBI route for 90 days from the reply', () => {
  expect(
    getComplaintProgress({ ...UNANSWERED, repliedOn: '2027-01-05' }, '2027-01-05'),
  ).toMatchObject({
    status: 'answered',
    ombudsman: { lastDay: '2027-04-05' },
  });
});

test('the RBI route expires after its last day', () => {
  expect(getComplaintProgress(UNANSWERED, '2027-05-02').ombudsman?.isExpired).toBe(true);
});
