// Lays out one exported row for a person. The `html` tag escapes every interpolated value.
import { daySchema, timestampSchema } from '@app/core/api/fields.ts';
import { getTypeNameKey } from '@app/core/credit/codes.ts';
import type { PaymentMonth } from '@app/core/credit/report.ts';
import { formatRupees } from '@app/core/money.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { formatDay, formatMonth } from '@app/core/text/format.ts';
import { privacyExportText } from '@app/core/text/privacy-export.ts';
import { html } from 'hono/html';
import { getTranslator, translateKey } from '../../translator.ts';

type Markup = ReturnType<typeof html> | string;

/** Ids and row versions mean nothing to a reader, and an agreement is a file of its own. */
const MACHINE_FIELD =
  /^(id|version|sequence|agreementHtml)$|(Ids?|Index|(identity|profile)Version)$/;

const RUPEE_FIELD =
  /^(amount|balance|creditLimit|highCredit|emi|existingEmis|monthlyIncome|netDisbursed)$|Amount$/;

const dateSchema = daySchema.or(timestampSchema);

function isShown([field, value]: [string, unknown]): boolean {
  const isEmpty = value === null || (Array.isArray(value) && value.length === 0);
  // A lender's id is its short name.
  return !isEmpty && (field === 'lenderId' || !MACHINE_FIELD.test(field));
}

/** A field without a label is spelt out from its name: `highCredit` becomes `High credit`. */
function getLabel(field: string, language: Language): string {
  const labels: Record<string, string> = privacyExportText[language].fields;
  const words = field.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return labels[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function formatText(field: string, text: string, language: Language): string {
  switch (field) {
    case 'fields':
      return translateKey(language, `privacy:disclosures.fields.${text}`);
    case 'recipientKind':
      return translateKey(language, `privacy:disclosures.kinds.${text}`);
    case 'typeCode':
      return getTranslator(language, 'report')(`accountTypes.${getTypeNameKey(text)}`, {
        defaultValue: text,
      });
    default:
      return dateSchema.safeParse(text).success ? formatDay(text, language) : text;
  }
}

function formatScalar(field: string, value: unknown, language: Language): string {
  if (typeof value === 'string') return formatText(field, value, language);
  if (typeof value === 'boolean') return getTranslator(language, 'common')(value ? 'yes' : 'no');
  return RUPEE_FIELD.test(field) ? formatRupees(Number(value)) : String(value);
}

function formatPaymentHistory(history: PaymentMonth[], language: Language): string {
  return history
    .map(({ month, status }) => `${formatMonth(month, language)}: ${status}`)
    .join('\n');
}

function renderValue(field: string, value: unknown, language: Language): Markup {
  if (field === 'history')
    return html`<p>${formatPaymentHistory(value as PaymentMonth[], language)}</p>`;
  if (Array.isArray(value)) return html`${value.map((item) => renderValue(field, item, language))}`;
  if (typeof value === 'object' && value !== null) return renderRecord(value, language);
  return html`<p>${formatScalar(field, value, language)}</p>`;
}

export function renderRecord(record: object, language: Language): Markup {
  const fields = Object.entries(record)
    .filter(isShown)
    .map(([field, value]) => {
      const term = html`<dt>${getLabel(field, language)}</dt>`;
      const description = html`<dd>${renderValue(field, value, language)}</dd>`;
      return html`<div>${term}${description}</div>`;
    });
  return fields.length > 0 ? html`<dl>${fields}</dl>` : '';
}
