// The i18next configuration that the server and the phone share.
import { formatPercent, formatRupees } from '../money.ts';
import { formatDay, formatMonth, formatShortDay } from './format.ts';
import { NAMESPACES, TEXT_RESOURCES, type EnglishResources } from './resources.ts';
import type { Language } from './define-text.ts';

/** The formats that a placeholder can name, as in `{{amount, rupees}}`. */
const TEXT_FORMATS = {
  rupees: formatRupees,
  percent: formatPercent,
  day: formatDay,
  shortday: formatShortDay,
  month: formatMonth,
};
type TextFormats = typeof TEXT_FORMATS;

export const I18NEXT_OPTIONS = {
  resources: TEXT_RESOURCES,
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackLng: 'en',
  initAsync: false,
  // Translations go to native text, plain-text mail and PDFs, none of which parse HTML.
  interpolation: { escapeValue: false },
};

export interface I18nextTypeOptions {
  defaultNS: 'common';
  resources: EnglishResources;
  interpolationFormatTypeMap: { [Name in keyof TextFormats]: Parameters<TextFormats[Name]>[0] };
}

interface FormatRegistry {
  add(name: string, format: (value: unknown, language: string | undefined) => string): void;
}

export function registerTextFormats(registry: FormatRegistry | undefined): void {
  for (const [name, format] of Object.entries(TEXT_FORMATS)) {
    registry?.add(name, (value, language) => format(value as never, language as Language));
  }
}
