import type { Language } from '@app/core/text/define-text.ts';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_KEY } from './i18n.ts';
import { useServices } from './services.ts';

/** Holds a choice until the server, which writes mail and PDFs in that language, has it too. */
export const UNSYNCED_LANGUAGE_KEY = 'unsyncedLanguage';

interface LanguageState {
  language: Language;
  /** Works offline and signed out. */
  setLanguage: (language: Language) => Promise<void>;
}

export function useLanguage(): LanguageState {
  const { storedValues } = useServices();
  const { i18n } = useTranslation();

  async function setLanguage(language: Language): Promise<void> {
    await i18n.changeLanguage(language);
    await storedValues.setValue(LANGUAGE_KEY, language);
    await storedValues.setValue(UNSYNCED_LANGUAGE_KEY, language);
  }

  return { language: i18n.language as Language, setLanguage };
}
