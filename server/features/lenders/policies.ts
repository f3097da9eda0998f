// A policy can list thousands of PIN codes, which are too slow to read and parse on each request.
// A request reads only the lenders' versions, and every edit raises one, so no policy is stale.
import { MAX_LENDER_COUNT } from '@app/core/offers/catalogue.ts';
import type { LenderPolicy } from '@app/core/offers/matching.ts';
import DataLoader from 'dataloader';
import type { RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { QueryContext } from '../../db/prepared-query.ts';

interface PolicyKey {
  id: string;
  version: number;
}

type PolicyLoader = DataLoader<PolicyKey, LenderPolicy, string>;

const loadersByDatabase = new WeakMap<Database, PolicyLoader>();

async function readPolicies(
  db: Database,
  keys: readonly PolicyKey[],
): Promise<(LenderPolicy | Error)[]> {
  const lenderIds = keys.map(({ id }) => id);
  const rows = await db
    .selectFrom('lenders')
    .select(['id', 'rules', 'tiers'])
    .where('id', 'in', lenderIds)
    .execute();
  const policiesById = new Map(rows.map(({ id, ...policy }) => [id, policy]));
  return lenderIds.map((id) => policiesById.get(id) ?? new Error(`No lender has id ${id}`));
}

function createLoader(db: Database): PolicyLoader {
  const loader: PolicyLoader = new DataLoader((keys) => readPolicies(db, keys), {
    cacheKeyFn: ({ id, version }) => `${id}:${version}`,
    cacheMap: new LRUCache<string, Promise<LenderPolicy>>({ max: 2 * MAX_LENDER_COUNT }),
  });
  loadersByDatabase.set(db, loader);
  return loader;
}

/** The result is shared between requests, so it must not be changed. */
export function loadPolicy({ db }: Context, key: PolicyKey): Promise<LenderPolicy> {
  return (loadersByDatabase.get(db) ?? createLoader(db)).load(key);
}

/** An SQL expression for what `loadPolicy` takes, for each active lender. */
export function selectActivePolicyKeys({ db }: QueryContext): RawBuilder<PolicyKey[]> {
  return jsonArrayFrom(
    db.selectFrom('lenders').select(['id', 'version']).where('isActive', 'is', true),
  );
}
