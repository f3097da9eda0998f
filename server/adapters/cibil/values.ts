// CIBIL's JSON is converted from XML, so each value has several spellings. These schemas read all
// of them, give null for an absent value, and reject anything else.
import { daySchema, sanitizeText, timestampSchema } from '@app/core/api/fields.ts';
import { toDay } from '@app/core/calendar.ts';
import { z } from 'zod';
import { BureauError } from '../../ports/bureau-client.ts';

const MAX_TEXT_LENGTH = 500;
const MAX_LIST_LENGTH = 2000;

const ABSENT_TEXT = /^(|NA|-|0*-0*1(\.0+)?)$/i;
const NUMBER_TEXT = /^-?0*\d{1,13}(\.\d+)?$/;
const WHOLE_NUMBER_TEXT = /^\d{1,9}(\.0+)?$/;
const DAY_WITH_OFFSET = /^\d{4}-\d\d-\d\d(Z|[+-]\d\d:\d\d|T[\d:.]+)$/;
const DAY_LENGTH = 'YYYY-MM-DD'.length;

function isAbsent(value: unknown): boolean {
  if (typeof value === 'string') return ABSENT_TEXT.test(value.trim());
  return value === undefined || value === null || value === -1;
}

export function allowAbsent<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return z.preprocess((value) => (isAbsent(value) ? null : value), schema.nullable());
}

/** A list of one item arrives as the bare item, and an empty list is absent. */
function toList(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return isAbsent(value) ? [] : [value];
}

export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  minLength = 0,
): z.ZodType<Item[]> {
  return z.preprocess(toList, z.array(itemSchema).min(minLength).max(MAX_LIST_LENGTH));
}

function createScalarSchema<Output>(
  normalize: (text: string) => string,
  schema: z.ZodType<Output>,
): z.ZodType<Output | null> {
  return z.preprocess((value) => {
    if (isAbsent(value)) return null;
    const isScalar = typeof value === 'string' || typeof value === 'number';
    return isScalar ? normalize(String(value).trim()) : value;
  }, schema.nullable());
}

function normalizeText(text: string): string {
  return sanitizeText(text.slice(0, MAX_TEXT_LENGTH)).replace(/\s+/g, ' ');
}

export const textValue = createScalarSchema(normalizeText, z.string());

export const requiredTextValue = textValue.pipe(z.string());

/** Text that can be all digits, such as an account number, and then can end in ".0". */
export const identifierValue = createScalarSchema(
  (text) => normalizeText(text).replace(/^(\d+)\.0$/, '$1'),
  z.string(),
);

/** Zero padding can precede the sign, as in "00-500". */
export const numberValue = createScalarSchema(
  (text) => text.replaceAll(',', '').replace(/^0+-/, '-'),
  z.string().regex(NUMBER_TEXT).transform(Number),
);

export const dayValue = createScalarSchema(
  (text) => (DAY_WITH_OFFSET.test(text) ? text.slice(0, DAY_LENGTH) : text),
  z.union([daySchema, timestampSchema.transform(toDay)]),
);

/** A numeric code is normalised to at least two digits, so 5, "5.0" and "005" all give "05". */
export const codeValue = createScalarSchema(
  (text) =>
    WHOLE_NUMBER_TEXT.test(text)
      ? String(Number(text)).padStart(2, '0')
      : normalizeText(text).toUpperCase(),
  z.string(),
);

/** A code inside an object whose `description` is blank. */
export const symbolValue = z.union([
  z.object({ symbol: codeValue }).transform(({ symbol }) => symbol),
  codeValue,
]);

export const flagValue = z.union([z.boolean(), codeValue.transform((code) => code === 'TRUE')]);

/** Throws a BureauError that names the path of the first unreadable value, never the value. */
export function parseReply<Output>(schema: z.ZodType<Output>, reply: unknown): Output {
  const result = schema.safeParse(reply);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue?.path.join('.') || 'the top level';
  throw new BureauError('unreadable-reply', `CIBIL reply is unreadable at ${path}: ${issue?.code}`);
}
