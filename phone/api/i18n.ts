import 'intl-pluralrules';
import { languageSchema } from '@app/core/api/fields.ts';
import type { Language } from '@app/core/text/define-text.ts';
import {
  I18NEXT_OPTIONS,
  registerTextFormats,
  type I18nextTypeOptions,
} from '@app/core/text/i18next-config.ts';
import { createInstance, type i18n as I18n } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions extends I18nextTypeOptions {}
}

export const LANGUAGE_KEY = 'language';

function isLanguage(value: unknown): value is Language {
  return languageSchema.safeParse(value).success;
}

/** Starts in the first of `preferredLanguages` that the app has, or else in English. */
export async function createI18n(preferredLanguages: unknown[]): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({ ...I18NEXT_OPTIONS, lng: preferredLanguages.find(isLanguage) ?? 'en' });
  registerTextFormats(i18n.services.formatter);
  return i18n;
}
