import type { Language } from '@app/core/text/define-text.ts';
import {
  I18NEXT_OPTIONS,
  registerTextFormats,
  type I18nextTypeOptions,
} from '@app/core/text/i18next-config.ts';
import type { Namespace } from '@app/core/text/resources.ts';
import { createInstance, type TFunction } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions extends I18nextTypeOptions {}
}

const i18next = createInstance();
await i18next.init(I18NEXT_OPTIONS);
registerTextFormats(i18next.services.formatter);

/** For mail and PDFs only. API replies carry codes, which the client translates. */
export function getTranslator<Name extends Namespace>(
  language: Language,
  namespace: Name,
): TFunction<Name> {
  return i18next.getFixedT<Name, undefined, Name>(language, namespace);
}

/** Translates a key that is only known at run time, in the form `namespace:path`. */
export function translateKey(language: Language, key: string, params: object = {}): string {
  return i18next.t(key, { lng: language, defaultValue: key, replace: params });
}
