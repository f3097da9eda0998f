import type { DocumentBlock } from '@app/core/document.ts';
import { formatRupees } from '@app/core/money.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { Namespace } from '@app/core/text/resources.ts';
import type { ParseKeys } from 'i18next';
import { getTranslator } from '../../../translator.ts';

/** Any key of the app's text, as `namespace:path`. A code that has no text is a type error. */
export type TextKey = { [Name in Namespace]: `${Name}:${ParseKeys<Name>}` }[Namespace];

/** Maps the key of each label to its value. A boolean reads Yes or No, and null is left out. */
type FactValues = Partial<Record<TextKey, string | number | boolean | null>>;

export interface Formatter {
  language: Language;
  t: (key: TextKey, values?: object) => string;
  /** Returns null if `key`, which holds a code of the bureau's, has no text. */
  findText: (key: string) => string | null;
  formatDate: (dayOrTimestamp: string | null) => string | null;
  buildFacts: (values: FactValues) => DocumentBlock;
}

export function createFormatter(language: Language): Formatter {
  const translate = getTranslator(language, 'common');
  const t = (key: string, values: object = {}): string =>
    translate(key, { ...values, defaultValue: '' });

  function formatValue(value: string | number | boolean): string {
    return typeof value === 'boolean' ? translate(value ? 'yes' : 'no') : String(value);
  }

  return {
    language,
    t,
    findText: (key) => t(key) || null,
    formatDate: (dayOrTimestamp) => dayOrTimestamp && formatDay(dayOrTimestamp, language),
    buildFacts: (values) => ({
      kind: 'facts',
      rows: Object.entries(values).flatMap(([key, value]) =>
        value === null || value === '' ? [] : { label: t(key), value: formatValue(value) },
      ),
    }),
  };
}

export function formatAmount(rupees: number | null): string | null {
  return rupees === null ? null : formatRupees(rupees);
}
