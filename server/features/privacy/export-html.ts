// The export as a page for a person to read. Only renderRecord inserts stored values.
import type { Notification } from '@app/core/api/notifications.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { getToday, type Context } from '../../context.ts';
import { getTranslator, translateKey } from '../../translator.ts';
import { renderRecord } from './export-record.ts';
import { EXPORTED_TABLES, readOwnedRows, type ExportedRow } from './export-tables.ts';

const PAGE_HEAD = `
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <style>
    :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
    body { max-width: 52rem; margin: auto; padding: 1rem; overflow-wrap: anywhere }
    summary { padding: .75rem 0; font-weight: 600; border-top: 1px solid #8886; cursor: pointer }
    dl { margin: 0 0 .5rem; padding: .25rem .75rem; border: 1px solid #8886; border-radius: .5rem }
    dl > div { display: flex; flex-wrap: wrap; column-gap: 1rem; padding: .2rem 0 }
    dt { flex: 0 0 42%; opacity: .75 }
    dd { flex: 1 1 40%; margin: 0 }
    dd:has(dl) { flex-basis: 100% }
    p { margin: 0; white-space: pre-line }
    body > p { margin-bottom: 1rem }
  </style>`;

const OPEN_SECTION_COUNT = 2;

function translateNotification(row: ExportedRow, language: Language): ExportedRow {
  const { template, params, createdAt } = row as Notification;
  return {
    createdAt,
    title: translateKey(language, `${template}.title`),
    body: translateKey(language, `${template}.body`, params),
  };
}

export async function* generateHtml(
  context: Context,
  userId: string,
  language: Language,
): AsyncGenerator<string> {
  const t = getTranslator(language, 'privacy');
  const title = t('export.pageTitle');
  yield `<!doctype html><html lang="${language}"><head>${PAGE_HEAD}<title>${title}</title></head><body>`;
  yield `<h1>${title}</h1><p>${t('export.introduction', { today: getToday(context) })}</p>`;
  for (const [index, table] of EXPORTED_TABLES.entries()) {
    yield `<details${index < OPEN_SECTION_COUNT ? ' open' : ''}><summary>${t(`export.sections.${table}`)}</summary>`;
    let rowCount = 0;
    for await (const row of readOwnedRows(context, userId, table)) {
      const record = table === 'notifications' ? translateNotification(row, language) : row;
      yield (await renderRecord(record, language)).toString();
      rowCount += 1;
    }
    yield `<p>${t('export.recordCount', { total: rowCount })}</p></details>`;
  }
  yield '</body></html>';
}
