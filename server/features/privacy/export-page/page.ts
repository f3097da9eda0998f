// The export as a page for a person to read, in the words that the app uses.
import type { Language } from '@app/core/text/define-text.ts';
import { getToday, type Context } from '../../../context.ts';
import { readOwnedRows, type ExportedTable } from '../export-tables.ts';
import { ACCOUNT_SECTIONS } from './account-sections.ts';
import { CREDIT_SECTIONS } from './credit-sections.ts';
import { createFormatter } from './formatter.ts';
import { LOAN_SECTIONS } from './loan-sections.ts';
import { PAGE_HEAD, renderRecord } from './markup.ts';
import type { DescribeRow, PageContext } from './section.ts';

/** The excluded tables hold only ids, processing state or copies, and are in the JSON alone. */
type PageTable = Exclude<
  ExportedTable,
  | 'bureau_consent_deadlines'
  | 'bureau_orders'
  | 'dispute_proofs'
  | 'document_holds'
  | 'files'
  | 'known_report_items'
  | 'lender_events'
  | 'one_time_codes'
  | 'own_report_items'
>;

const SECTIONS: { [Table in PageTable]: DescribeRow<Table> } = {
  ...ACCOUNT_SECTIONS,
  ...CREDIT_SECTIONS,
  ...LOAN_SECTIONS,
};

const OPEN_TABLES: PageTable[] = ['users', 'profiles'];

async function loadPageContext(
  { db }: Context,
  userId: string,
  language: Language,
): Promise<PageContext> {
  const lenders = await db.selectFrom('lenders').select(['id', 'name']).execute();
  const applications = await db
    .selectFrom('applications')
    .innerJoin('lenders', 'lenders.id', 'lenderId')
    .select(['applications.id', 'name', 'reference'])
    .where('userId', '=', userId)
    .execute();
  return {
    ...createFormatter(language),
    lenderNamesById: new Map(lenders.map(({ id, name }) => [id, name])),
    applicationNamesById: new Map(
      applications.map(({ id, name, reference }) => [id, `${name} · ${reference}`]),
    ),
  };
}

async function* generateSection<Table extends PageTable>(
  context: Context,
  userId: string,
  table: Table,
  page: PageContext,
): AsyncGenerator<string> {
  const describeRow: DescribeRow<Table> = SECTIONS[table];
  const title = page.t(`privacy:export.sections.${table}`);
  yield `<details${OPEN_TABLES.includes(table) ? ' open' : ''}><summary>${title}</summary>`;
  let isEmpty = true;
  for await (const row of readOwnedRows(context, userId, table)) {
    yield (await renderRecord(describeRow(row, page))).toString();
    isEmpty = false;
  }
  if (isEmpty) yield `<article>${page.t('privacy:export.emptySection')}</article>`;
  yield '</details>';
}

/** Only `renderRecord`, which escapes them, inserts stored values. */
export async function* generatePage(
  context: Context,
  userId: string,
  language: Language,
): AsyncGenerator<string> {
  const page = await loadPageContext(context, userId, language);
  const title = page.t('privacy:export.pageTitle');
  const introduction = page.t('privacy:export.introduction', { today: getToday(context) });
  yield `<!doctype html><html lang="${language}"><head>${PAGE_HEAD}<title>${title}</title></head>`;
  yield `<body><h1>${title}</h1><p>${introduction}</p>`;
  for (const table of Object.keys(SECTIONS) as PageTable[]) {
    yield* generateSection(context, userId, table, page);
  }
  yield '</body></html>';
}
