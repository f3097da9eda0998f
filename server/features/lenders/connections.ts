import type { LenderDetails } from '@app/core/offers/catalogue.ts';
import type { LenderPolicy } from '@app/core/offers/matching.ts';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import { prepareQuery } from '../../db/prepared-query.ts';
import type { LendersTables } from '../../db/tables/lenders.ts';
import type { LenderConnection } from '../../ports/lender-gateway.ts';
import { selectLenderDetails } from './directory.ts';
import { loadPolicy } from './policies.ts';

const CONNECTION_COLUMNS = [
  'id',
  'endpoint',
  'secretEncrypted',
  'previousSecretEncrypted',
  'previousSecretExpiresAt',
] as const;

type ConnectionRow = Pick<
  Selectable<LendersTables['lenders']>,
  (typeof CONNECTION_COLUMNS)[number]
>;

export interface QuotingLender extends LenderPolicy {
  id: string;
  name: string;
  details: LenderDetails;
  connection: LenderConnection;
}

function decryptConnection({ keyring }: Context, row: ConnectionRow): LenderConnection {
  const { id, previousSecretEncrypted, previousSecretExpiresAt } = row;
  const secretLists = [keyring.decrypt('lenders.secretEncrypted', id, row.secretEncrypted)];
  const isPreviousValid =
    previousSecretExpiresAt !== null && Date.parse(previousSecretExpiresAt) > Date.now();
  if (previousSecretEncrypted && isPreviousValid) {
    secretLists.push(
      keyring.decrypt('lenders.previousSecretEncrypted', id, previousSecretEncrypted),
    );
  }
  return {
    endpointUrl: row.endpoint,
    secrets: secretLists.flatMap((list) => list.toString().split(' ')),
  };
}

/** Works for a paused lender too. Returns null for an unknown id. */
export async function getLenderConnection(
  context: Context,
  lenderId: string,
): Promise<LenderConnection | null> {
  const row = await context.db
    .selectFrom('lenders')
    .select(CONNECTION_COLUMNS)
    .where('id', '=', lenderId)
    .executeTakeFirst();
  return row ? decryptConnection(context, row) : null;
}

const queryActiveLenders = prepareQuery((context) =>
  context.db
    .selectFrom('lenders')
    .select([...CONNECTION_COLUMNS, 'name', 'version'])
    .select((eb) => selectLenderDetails(context, eb.ref('lenders.id')).as('details'))
    .where('isActive', 'is', true)
    .orderBy('name'),
);

/** Lists the active lenders by name, with all that a search needs of each. */
export async function listQuotingLenders(context: Context): Promise<QuotingLender[]> {
  const rows = await queryActiveLenders(context, {});
  return Promise.all(
    rows.map(async (row) => ({
      ...(await loadPolicy(context, row)),
      id: row.id,
      name: row.name,
      details: row.details,
      connection: decryptConnection(context, row),
    })),
  );
}
