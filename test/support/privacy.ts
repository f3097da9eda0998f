import { notificationsApi } from '@app/core/api/notifications.ts';
import { privacyApi } from '@app/core/api/privacy.ts';
import type { Language } from '@app/core/text/define-text.ts';
import type { ApiClient } from '@app/dev/borrowers/api-client.ts';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { EXPORTED_TABLES, readOwnedRows } from '@app/server/features/privacy/export-tables.ts';
import { strFromU8, unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import type { TestEnvironment } from './environment.ts';

/** A spreadsheet formula, HTML, i18next's placeholders and nesting, and a replacement pattern. */
export const MARKUP_TEXT = '=1+1 <img src=x> {{reason}} {{lenderName}} $t(common:no) $& &lt;';

/** Types MARKUP_TEXT as the borrower's and each lender's name, and as every note, message and reason. */
export async function runMarkupJourney(environment: TestEnvironment) {
  await environment.context.db.updateTable('lenders').set({ name: MARKUP_TEXT }).execute();
  return runFullJourney(environment, await signInStaff(environment), {
    profile: { fullName: MARKUP_TEXT, employerName: MARKUP_TEXT },
    freeText: MARKUP_TEXT,
  });
}

export async function downloadExport(borrower: ApiClient, language: Language = 'en') {
  const { bytes } = await borrower.call(privacyApi.exportData, { body: { language } });
  const files = unzipSync(bytes);
  return {
    files,
    html: strFromU8(files['my-data.html']),
    tables: JSON.parse(strFromU8(files['my-data.json'])),
  };
}

/** Each table's rows about one borrower, decrypted. */
export async function readBorrowerTables({ context }: TestEnvironment, userId: string) {
  const rowsByTable: Record<string, object[]> = {};
  for (const table of EXPORTED_TABLES)
    rowsByTable[table] = await Array.fromAsync(readOwnedRows(context, userId, table));
  return rowsByTable;
}

export function listUuids(value: unknown) {
  return [...new Set(JSON.stringify(value).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g))];
}

/** Oldest first. */
export async function listPrivacyNotifications(borrower: ApiClient) {
  const { notifications } = await borrower.call(notificationsApi.listNotifications);
  return notifications
    .filter(({ subject }) => subject.kind === 'privacy')
    .map(({ template }) => template.split('.').at(-1))
    .reverse();
}

export async function readPdfText({ bytes }: { bytes: Uint8Array }) {
  const { text } = await extractText(bytes, { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
