import type { DisclosedField } from '@app/core/api/consents.ts';
import {
  STAFF_PAGE_SIZE,
  type AuditAction,
  type AuditPage,
  type AuditQuery,
} from '@app/core/api/staff.ts';
import { commonText } from '@app/core/text/common.ts';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import { recordDisclosure } from '../consents/service.ts';
import { splitPage } from './paging.ts';

interface AuditEntry {
  staffId: string;
  action: AuditAction;
  recordId?: string;
  userId?: string;
}

/** Call it in the transaction of the change that it records. */
export async function appendAuditEntry(context: Context, entry: AuditEntry): Promise<void> {
  await context.db
    .insertInto('audit_log')
    .values({ ...entry, recordedAt: getNow(context) })
    .execute();
}

/** Call it before `fields` leave the server. The borrower sees it under "Who has my data". */
export function recordOpening(
  context: Context,
  entry: AuditEntry & { userId: string },
  fields: DisclosedField[],
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await appendAuditEntry(context, entry);
    await recordDisclosure(context, entry.userId, {
      recipientKind: 'staff',
      recipientName: commonText.en.appName,
      fields,
    });
  });
}

/** Commits `changeRecord`, which returns the id of the record's borrower, with its audit entry. */
export function runAuditedChange(
  context: Context,
  entry: Omit<AuditEntry, 'userId'>,
  changeRecord: (context: Context) => Promise<string>,
): Promise<Record<string, never>> {
  return runInTransaction(context, async (context) => {
    await appendAuditEntry(context, { ...entry, userId: await changeRecord(context) });
    return {};
  });
}

export async function listAuditEntries(
  { db }: Context,
  { cursor, borrowerId, staffId }: AuditQuery,
): Promise<AuditPage> {
  const rows = await db
    .selectFrom('audit_log')
    .innerJoin('staff_members', 'staff_members.id', 'staffId')
    .select([
      'audit_log.id',
      'email as staffEmail',
      'action',
      'recordId',
      'userId as borrowerId',
      'recordedAt',
    ])
    .where((eb) => eb.and({ staffId, userId: borrowerId }))
    .$if(cursor !== undefined, (query) => query.where('audit_log.id', '<', Number(cursor)))
    .orderBy('audit_log.id', 'desc')
    .limit(STAFF_PAGE_SIZE + 1)
    .execute();
  return splitPage(rows, ({ id }) => String(id));
}
