import {
  MAX_MESSAGE_COUNT,
  type Message,
  type MessageInput,
  type Thread,
} from '@app/core/api/applications.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { isThreadOpen } from '@app/core/applications/sharing.ts';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { getNow, type Context } from '../../context.ts';
import { prepareRead, requireRow, type RecordPlaceholders } from '../../db/batched-read.ts';
import { hasConsent, requireConsent, selectHasConsent } from '../consents/service.ts';
import { DELIVERY_COLUMNS, enqueueDelivery } from './outbox.ts';
import type { EventResult } from './status-events.ts';
import {
  getConsentScope,
  notifyBorrower,
  runOnApplication,
  type BorrowerApplicationKey,
  type LockedApplication,
} from './store.ts';

async function isAtMessageLimit(
  { db }: Context,
  applicationId: string,
  sender: Message['sender'],
): Promise<boolean> {
  const { messageCount } = await db
    .selectFrom('application_messages')
    .select((eb) => eb.fn.countAll<number>().as('messageCount'))
    .where((eb) => eb.and({ applicationId, sender }))
    .executeTakeFirstOrThrow();
  return messageCount >= MAX_MESSAGE_COUNT;
}

const queryThread = prepareRead((context, { id, userId }: RecordPlaceholders) => {
  const messagesQuery = context.db
    .selectFrom('application_messages as message')
    .select((eb) => [
      'message.id',
      'sender',
      'body',
      'isRead',
      'sentAt',
      jsonObjectFrom(
        eb
          .selectFrom('lender_deliveries')
          .select(DELIVERY_COLUMNS)
          .whereRef('messageId', '=', 'message.id'),
      ).as('delivery'),
    ])
    .where('applicationId', '=', id)
    .orderBy('message.id');
  const consentScope = { purpose: 'lender-sharing', applicationId: id } as const;
  return context.db
    .selectFrom('applications')
    .innerJoin('lenders', 'lenders.id', 'applications.lenderId')
    .select([
      'status',
      'lenders.name as lenderName',
      selectHasConsent(context, userId, consentScope).as('hasSharingConsent'),
      jsonArrayFrom(messagesQuery).as('messages'),
    ])
    .where('applications.id', '=', id)
    .where('userId', '=', userId);
});

export async function getThread(
  context: Context,
  { id, userId }: BorrowerApplicationKey,
): Promise<Thread> {
  const { status, hasSharingConsent, ...thread } = requireRow(
    await queryThread(context, { id, userId }),
  );
  return { ...thread, isOpen: isThreadOpen(status, hasSharingConsent) };
}

export function sendMessage(
  context: Context,
  key: BorrowerApplicationKey,
  { requestId, body }: MessageInput,
): Promise<void> {
  return runOnApplication(context, key, async (context, application) => {
    const { id: applicationId, userId, status } = application;
    const existingMessage = await context.db
      .selectFrom('application_messages')
      .select('id')
      .where((eb) => eb.and({ applicationId, requestId }))
      .executeTakeFirst();
    if (existingMessage) return;

    await requireConsent(context, userId, 'data-use');
    const hasSharingConsent = await hasConsent(context, userId, getConsentScope(application));
    if (!isThreadOpen(status, hasSharingConsent)) throw new ApiError('messaging-closed');
    if (await isAtMessageLimit(context, applicationId, 'borrower')) {
      throw new ApiError('message-limit-reached', { maxCount: MAX_MESSAGE_COUNT });
    }
    const { id: messageId } = await context.db
      .insertInto('application_messages')
      .values({
        applicationId,
        sender: 'borrower',
        requestId,
        body,
        isRead: true,
        sentAt: getNow(context),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueDelivery(context, { applicationId, kind: 'message', messageId });
  });
}

export async function addLenderMessage(
  context: Context,
  application: LockedApplication,
  body: string,
): Promise<EventResult> {
  const applicationId = application.id;
  if (await isAtMessageLimit(context, applicationId, 'lender')) {
    return { outcome: 'contradictory', problem: 'message-limit-reached' };
  }
  await context.db
    .insertInto('application_messages')
    .values({ applicationId, sender: 'lender', body, isRead: false, sentAt: getNow(context) })
    .execute();
  await notifyBorrower(context, application, 'message');
  return { outcome: 'applied' };
}

export function markMessagesRead(
  context: Context,
  key: BorrowerApplicationKey,
  toId: number,
): Promise<void> {
  return runOnApplication(context, key, async ({ db }) => {
    await db
      .updateTable('application_messages')
      .set({ isRead: true })
      .where('applicationId', '=', key.id)
      .where('isRead', 'is', false)
      .where('id', '<=', toId)
      .execute();
  });
}
