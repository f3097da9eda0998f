import { idSchema } from '@app/core/api/fields.ts';
import { normalizeTypedText, readMobile } from '@app/core/typed-input.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';

interface OwnerQuery {
  executeTakeFirst(): Promise<{ userId: string } | undefined>;
}

/** One indexed query for each thing that `searchTerm` could be, in order of precedence. */
function listOwnerQueries(db: Database, searchTerm: string): OwnerQuery[] {
  const queries: OwnerQuery[] = [];
  const applications = db.selectFrom('applications').select('userId');
  const compactTerm = normalizeTypedText(searchTerm)
    .replace(/[\s#-]/g, '')
    .toUpperCase();

  const mobile = readMobile(searchTerm);
  if (mobile.ok) {
    queries.push(db.selectFrom('users').select('id as userId').where('mobile', '=', mobile.value));
  }
  if (/^\d{1,9}$/.test(compactTerm)) {
    queries.push(
      db
        .selectFrom('complaints')
        .select('userId')
        .where('referenceNumber', '=', Number(compactTerm)),
    );
  }
  // Lenders know an application by its id too.
  if (idSchema.safeParse(searchTerm).success)
    queries.push(applications.where('id', '=', searchTerm));
  return [
    ...queries,
    applications.where('reference', '=', compactTerm.replace(/^.{5}/, '$&-')),
    db
      .selectFrom('disputes')
      .select('userId')
      .where('bureauReference', 'is not', null)
      .where((eb) => eb(eb.fn('upper', ['bureauReference']), '=', searchTerm.toUpperCase()))
      .orderBy('raisedAt'),
  ];
}

export async function findBorrowerId({ db }: Context, searchTerm: string): Promise<string | null> {
  for (const query of listOwnerQueries(db, searchTerm)) {
    const owner = await query.executeTakeFirst();
    if (owner) return owner.userId;
  }
  return null;
}
