import type { Profile } from '@app/core/api/profile.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { ValueRow } from '../../../ui/index.ts';

/** The three profile fields by which the bureau finds a record. */
export function IdentityRows({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  const { language } = useLanguage();
  return (
    <>
      <ValueRow label={t('fullName')} value={profile.fullName} />
      <ValueRow label={t('birthDate')} value={formatDay(profile.birthDate, language)} />
      <ValueRow label={t('pan')} value={profile.maskedPan} />
    </>
  );
}
