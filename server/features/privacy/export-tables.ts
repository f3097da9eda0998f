import { setImmediate } from 'node:timers/promises';
import type { DisputeDetails } from '@app/core/api/disputes.ts';
import type { BureauDetails } from '@app/core/api/report.ts';
import type { BorrowerAuditAction } from '@app/core/api/staff.ts';
import type { ReportItem } from '@app/core/credit/monitoring/items.ts';
import type { ReportIdentity } from '@app/core/credit/report.ts';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import type { EncryptedColumn } from '../../db/keyring.ts';
import type { Tables } from '../../db/tables/index.ts';

/** Without an index in the export's order, each page sorts all of the borrower's rows again. */
const DEFAULT_PAGE_SIZE = 500;

/** For rows that can hold a report of several hundred accounts, or a loan agreement. */
const LARGE_ROW_PAGE_SIZE = 5;

type UntypedRow = Record<string, unknown>;

/** Every table is exported unless it is named here, so a new one is a type error below. */
export type ExportedTable = Exclude<
  keyof Tables,
  'lenders' | 'lender_quote_stats' | 'staff_members' | 'staff_sessions' | 'file_contents'
>;

/** The decrypted and narrowed columns that the page reads. */
interface ExportedColumns {
  alerts: { item: ReportItem };
  audit_log: { action: BorrowerAuditAction };
  bureau_customers: { details: BureauDetails };
  disputes: { details: DisputeDetails };
  profiles: { pan: string };
  snapshots: { identity: ReportIdentity };
}

export type ExportedRow<Table extends ExportedTable> = Omit<
  Selectable<Tables[Table]>,
  `${string}Encrypted`
> &
  (Table extends keyof ExportedColumns ? ExportedColumns[Table] : unknown);

interface TableExport<Column = string> {
  /** Unique among one borrower's rows, and the order of the export. The last is the primary key. */
  orderBy: Column[];
  /** By default, the rows with the borrower's "userId". */
  selectIsOwned?: (userId: string) => Expression<SqlBool>;
  /** Keys, hashes, and what describes someone other than the borrower. */
  omittedColumns?: Column[];
  pageSize?: number;
}

const selectHasUserId = (userId: string): Expression<SqlBool> => sql`"userId" = ${userId}`;

const selectHasOwnApplication = (userId: string): Expression<SqlBool> =>
  sql`"applicationId" in (select id from applications where ${selectHasUserId(userId)})`;

const TABLE_EXPORTS: { [Table in ExportedTable]: TableExport<keyof Tables[Table] & string> } = {
  users: { orderBy: ['id'], selectIsOwned: (userId) => sql`id = ${userId}` },
  profiles: { orderBy: ['userId'], omittedColumns: ['panHash', 'maskedPan'] },
  consent_events: { orderBy: ['id'] },
  disclosures: { orderBy: ['id'], omittedColumns: ['idempotencyKey'] },
  audit_log: { orderBy: ['id'], omittedColumns: ['staffId'] },
  documents: { orderBy: ['uploadedAt', 'id'] },
  applications: { orderBy: ['submittedAt', 'id'] },
  application_history: { orderBy: ['id'], selectIsOwned: selectHasOwnApplication },
  application_messages: { orderBy: ['id'], selectIsOwned: selectHasOwnApplication },
  complaints: { orderBy: ['referenceNumber', 'id'] },
  disputes: { orderBy: ['raisedAt', 'id'] },
  dispute_proofs: {
    orderBy: ['uploadedAt', 'fileId'],
    selectIsOwned: (userId) =>
      sql`"disputeId" in (select id from disputes where ${selectHasUserId(userId)})`,
  },
  closed_loan_claims: { orderBy: ['createdAt', 'id'] },
  alerts: { orderBy: ['createdAt', 'id'] },
  bureau_customers: { orderBy: ['userId'] },
  snapshots: {
    orderBy: ['month', 'id'],
    omittedColumns: ['panHash'],
    pageSize: LARGE_ROW_PAGE_SIZE,
  },
  plans: { orderBy: ['userId'] },
  offer_searches: { orderBy: ['userId'] },
  offers: { orderBy: ['issuedOn', 'id'], pageSize: LARGE_ROW_PAGE_SIZE },
  notifications: { orderBy: ['id'] },
  sessions: {
    orderBy: ['createdAt', 'id'],
    // A session that owes the PAN check may be the number's new owner.
    selectIsOwned: (userId) => sql`${selectHasUserId(userId)} and not "needsPanCheck"`,
    omittedColumns: ['generation', 'isGenerationReceived', 'needsPanCheck'],
  },
  deletion_requests: { orderBy: ['userId'], omittedColumns: ['mobileHash'] },
  bureau_consent_deadlines: { orderBy: ['userId'] },
  bureau_orders: { orderBy: ['month', 'id'], omittedColumns: ['challengeEncrypted'] },
  known_report_items: { orderBy: ['userId'] },
  own_report_items: { orderBy: ['itemId'] },
  lender_deliveries: {
    orderBy: ['sequence', 'id'],
    selectIsOwned: selectHasOwnApplication,
    omittedColumns: ['lastFailure'],
  },
  lender_events: { orderBy: ['receivedAt', 'id'], selectIsOwned: selectHasOwnApplication },
  document_holds: {
    orderBy: ['applicationId', 'documentId'],
    selectIsOwned: selectHasOwnApplication,
  },
  files: { orderBy: ['id'], omittedColumns: ['keyEncrypted'] },
  one_time_codes: { orderBy: ['id'], omittedColumns: ['id', 'codeHash'] },
};

export const EXPORTED_TABLES = Object.keys(TABLE_EXPORTS) as ExportedTable[];

/** Replaces each `...Encrypted` column with its plaintext, under the name without that suffix. */
function toExportedRow({ keyring }: Context, table: ExportedTable, row: UntypedRow): UntypedRow {
  const { orderBy, omittedColumns = [] }: TableExport = TABLE_EXPORTS[table];
  const rowId = String(orderBy.map((column) => row[column]).at(-1));

  function decryptValue(column: EncryptedColumn, ciphertext: Buffer | null): unknown {
    if (ciphertext === null) return null;
    const plaintext = keyring.decrypt(column, rowId, ciphertext).toString();
    return column === 'profiles.panEncrypted' ? plaintext : JSON.parse(plaintext);
  }

  const exportedRow: UntypedRow = {};
  for (const [column, value] of Object.entries(row)) {
    if (omittedColumns.includes(column)) continue;
    exportedRow[column.replace(/Encrypted$/, '')] = column.endsWith('Encrypted')
      ? decryptValue(`${table}.${column}` as EncryptedColumn, value as Buffer | null)
      : value;
  }
  return exportedRow;
}

/** Reads a page at a time and holds no connection in between, so a slow client ties up nothing. */
export async function* readOwnedRows<Table extends ExportedTable>(
  context: Context,
  userId: string,
  table: Table,
): AsyncGenerator<ExportedRow<Table>> {
  const tableExport: TableExport = TABLE_EXPORTS[table];
  const { orderBy, selectIsOwned = selectHasUserId, pageSize = DEFAULT_PAGE_SIZE } = tableExport;
  const sortColumns = sql.join(orderBy.map((column) => sql.ref(column)));
  let isAfterLastPage = sql`true`;
  for (;;) {
    const { rows } = await sql<UntypedRow>`
      select * from ${sql.table(table)} where ${selectIsOwned(userId)} and ${isAfterLastPage}
      order by ${sortColumns} limit ${pageSize}
    `.execute(context.db);
    for (const row of rows) {
      yield toExportedRow(context, table, row) as ExportedRow<Table>;
      // Rendering a page of large reports in one turn of the event loop would stall other requests.
      await setImmediate();
    }

    const lastOfFullPage = rows[pageSize - 1];
    if (!lastOfFullPage) return;
    isAfterLastPage = sql`(${sortColumns}) > (${sql.join(orderBy.map((column) => lastOfFullPage[column]))})`;
  }
}
