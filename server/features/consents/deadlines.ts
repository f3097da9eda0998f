import { RENEWAL_WINDOW_DAYS } from '@app/core/api/consents.ts';
import { addDays } from '@app/core/calendar.ts';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import type { Tables } from '../../db/tables/index.ts';
import { sendNotification } from '../notifications/service.ts';

export async function saveDeadline(
  { db }: Context,
  deadline: Tables['bureau_consent_deadlines'],
): Promise<void> {
  const { userId, ...changes } = deadline;
  await db
    .insertInto('bureau_consent_deadlines')
    .values(deadline)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
}

/** Returns false when no reminder is due. */
async function sendNextReminder(context: Context): Promise<boolean> {
  const today = getToday(context);
  const dueQuery = context.db
    .selectFrom('bureau_consent_deadlines')
    .select('userId')
    .where((eb) => eb.ref('needsReminder'))
    .where('lapsesOn', '<=', addDays(today, RENEWAL_WINDOW_DAYS))
    .orderBy('lapsesOn')
    .limit(1)
    .forUpdate()
    .skipLocked();
  const deadline = await context.db
    .updateTable('bureau_consent_deadlines')
    .set({ needsReminder: false })
    .where('userId', '=', dueQuery)
    .returning(['userId', 'lapsesOn'])
    .executeTakeFirst();
  if (!deadline) return false;

  const { userId, lapsesOn } = deadline;
  await sendNotification(context, userId, {
    // After downtime, the sweep can find a consent that has already lapsed.
    template: `privacy:notifications.${lapsesOn > today ? 'consentLapsing' : 'consentLapsed'}`,
    params: { lapsesOn },
    subject: { kind: 'privacy' },
  });
  return true;
}

/** Reminds each borrower once for each bureau consent that is about to lapse. */
export async function sendRenewalReminders(context: Context): Promise<void> {
  let wasSent: boolean;
  do {
    wasSent = await runInTransaction(context, sendNextReminder);
  } while (wasSent);
}

/**
 * Returns the id of one borrower whose bureau consent ended REPORT_RETENTION_DAYS ago, or null.
 * Call it in the transaction that deletes the reports: a new consent waits until that ends.
 */
export async function claimExpiredRetention(context: Context): Promise<string | null> {
  const { db, settings } = context;
  const expiredQuery = db
    .selectFrom('bureau_consent_deadlines')
    // The join takes the borrower's lock too, and skips a borrower whose lock is held.
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('lapsesOn', '<=', addDays(getToday(context), -settings.REPORT_RETENTION_DAYS))
    .orderBy('lapsesOn')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  const deadline = await db
    .deleteFrom('bureau_consent_deadlines')
    .where('userId', '=', expiredQuery)
    .returning('userId')
    .executeTakeFirst();
  return deadline?.userId ?? null;
}
