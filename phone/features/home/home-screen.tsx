import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryScreen } from '../../ui/index.ts';
import { EligibilityGapList } from '../profile/parts/eligibility-gaps.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { Shortcuts } from './parts/shortcuts.tsx';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const query = useProfileQuery();
  return (
    <QueryScreen kind="tab" title={t('title')} query={query}>
      {({ profile }) =>
        profile && (
          <>
            <Shortcuts isEligible={profile.eligibilityGaps.length === 0} />
            <EligibilityGapList title={t('offersClosed')} gaps={profile.eligibilityGaps}>
              <Button
                variant="link"
                label={t('reviewProfile')}
                onPress={() => router.push('/profile')}
              />
            </EligibilityGapList>
          </>
        )
      }
    </QueryScreen>
  );
}
