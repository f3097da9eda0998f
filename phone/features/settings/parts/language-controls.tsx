import { LANGUAGES } from '@app/core/text/define-text.ts';
import { LANGUAGE_NAMES } from '@app/core/text/settings.ts';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Button, SegmentedControl, useErrorToast } from '../../../ui/index.ts';

export function LanguageSelector(): ReactNode {
  const { t } = useTranslation('settings');
  const { language, setLanguage } = useLanguage();
  const showError = useErrorToast();
  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={language}
      onChange={(selectedLanguage) => void setLanguage(selectedLanguage).catch(showError)}
    />
  );
}

/** A header action that switches to the other language. */
export function LanguageButton(): ReactNode {
  const { language, setLanguage } = useLanguage();
  const showError = useErrorToast();
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  return (
    <Button
      variant="link"
      icon={Languages}
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => void setLanguage(otherLanguage).catch(showError)}
    />
  );
}
