import type { Disclosure } from '@app/core/api/consents.ts';
import { DISCLOSURE_PAGE_SIZE } from '@app/core/api/privacy.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { getNow, type Context } from '../../context.ts';
import { prepareRead, requireRow } from '../../db/batched-read.ts';
import { prepareQuery, type Placeholders } from '../../db/prepared-query.ts';
import { JsonText } from '../../http/json-text.ts';

type DisclosureRow = Disclosure & { userId: string; idempotencyKey: string | null };

const insertDisclosure = prepareQuery(({ db }, row: Placeholders<DisclosureRow>) =>
  db
    .insertInto('disclosures')
    .values(row)
    .onConflict((conflict) => conflict.column('idempotencyKey').doNothing()),
);

/** Call it before the data leaves. A retry with the same `idempotencyKey` adds no second row. */
export async function recordDisclosure(
  context: Context,
  userId: string,
  {
    recipientKind,
    recipientName,
    fields,
    idempotencyKey,
  }: Omit<Disclosure, 'recordedAt'> & { idempotencyKey?: string },
): Promise<void> {
  await insertDisclosure(context, {
    userId,
    recipientKind,
    recipientName,
    fields,
    idempotencyKey: idempotencyKey ?? null,
    recordedAt: getNow(context),
  });
}

const queryDisclosurePage = prepareRead(
  ({ db }, { userId, beforeId }: Placeholders<{ userId: string; beforeId: number }>) => {
    const pageQuery = db
      .selectFrom('disclosures')
      .select(['id', 'recipientKind', 'recipientName', 'fields', 'recordedAt'])
      .where('userId', '=', userId)
      .where('id', '<', beforeId)
      .orderBy('id', 'desc')
      .limit(DISCLOSURE_PAGE_SIZE);
    return db.selectNoFrom((eb) => eb.cast<string>(jsonArrayFrom(pageQuery), 'text').as('page'));
  },
);

export async function serializeDisclosures(
  context: Context,
  userId: string,
  beforeId = Number.MAX_SAFE_INTEGER,
): Promise<JsonText<(Disclosure & { id: number })[]>> {
  const { page } = requireRow(await queryDisclosurePage(context, { userId, beforeId }));
  return new JsonText(page);
}
