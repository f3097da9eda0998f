// The export as a page for a person to read. The `html` tag escapes every interpolated value.
import type { Notification } from '@app/core/api/notifications.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { formatDay } from '@app/core/text/format.ts';
import { privacyExportText } from '@app/core/text/privacy-export.ts';
import { daySchema, timestampSchema } from '@app/core/api/fields.ts';
import { html } from 'hono/html';
import { getToday, type Context } from '../../context.ts';
import { getTranslator, translateKey } from '../../translator.ts';
import { EXPORTED_TABLES, readOwnedRows, type ExportedRow } from './export-tables.ts';

type Markup = ReturnType<typeof html> | string;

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
    dt { flex: 0 0 9rem; opacity: .75 }
    dd { flex: 1 1 8rem; margin: 0 }
    dd:has(dl) { flex-basis: 100% }
    p { margin: 0; white-space: pre-line }
    body > p { margin-bottom: 1rem }
  </style>`;

/** Ids and row versions mean nothing to a reader, and an agreement is a file of its own. */
const MACHINE_FIELD =
  /^(id|version|sequence|agreementHtml)$|(Id|Ids|Index|(identity|profile)Version)$/;

const OPEN_SECTION_COUNT = 2;

const dateSchema = daySchema.or(timestampSchema);

function isShown([field, value]: [string, unknown]): boolean {
  const isEmpty = value === null || (Array.isArray(value) && value.length === 0);
  return !isEmpty && !MACHINE_FIELD.test(field);
}

/** A field without a label is spelt out from its name: `highCredit` becomes `High credit`. */
function getLabel(field: string, language: Language): string {
  const labels: Record<string, string> = privacyExportText[language].fields;
  const words = field.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return labels[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function formatScalar(value: unknown, language: Language): string {
  if (typeof value === 'boolean') return getTranslator(language, 'common')(value ? 'yes' : 'no');
  const text = String(value);
  return dateSchema.safeParse(text).success ? formatDay(text, language) : text;
}

function renderValue(value: unknown, language: Language): Markup {
  if (Array.isArray(value)) return html`${value.map((item) => renderValue(item, language))}`;
  if (typeof value !== 'object' || value === null)
    return html`<p>${formatScalar(value, language)}</p>`;
  const fields = Object.entries(value)
    .filter(isShown)
    .map(
      ([field, fieldValue]) =>
        html`<div>
          <dt>${getLabel(field, language)}</dt>
          <dd>${renderValue(fieldValue, language)}</dd>
        </div>`,
    );
  return fields.length > 0 ? html`<dl>${fields}</dl>` : '';
}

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
      yield (await renderValue(record, language)).toString();
      rowCount += 1;
    }
    yield `<p>${t('export.recordCount', { total: rowCount })}</p></details>`;
  }
  yield '</body></html>';
}
