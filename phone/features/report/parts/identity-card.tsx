import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Card, QueryContent, ValueRow } from '../../../ui/index.ts';
import { useProfileQuery } from '../../profile/queries.ts';

/** The three profile fields by which the bureau finds a record. */
export function IdentityCard(): ReactNode {
  const { t } = useTranslation('profile');
  const { language } = useLanguage();
  return (
    <QueryContent query={useProfileQuery()}>
      {({ profile }) =>
        profile && (
          <Card>
            <ValueRow label={t('fullName')} value={profile.fullName} />
            <ValueRow label={t('birthDate')} value={formatDay(profile.birthDate, language)} />
            <ValueRow label={t('pan')} value={profile.maskedPan} />
          </Card>
        )
      }
    </QueryContent>
  );
}
