import { ELIGIBILITY_LIMITS, type EligibilityGap } from '@app/core/eligibility.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Caption } from '../../../ui/index.ts';

interface EligibilityGapListProps {
  gaps: EligibilityGap[];
  title?: string;
  children?: ReactNode;
}

/** Says why Offers is closed. Renders nothing when `gaps` is empty. */
export function EligibilityGapList({ gaps, title, children }: EligibilityGapListProps): ReactNode {
  const { t } = useTranslation('profile');
  if (gaps.length === 0) return null;
  return (
    <Banner tone="warning" title={title}>
      {gaps.map((gap) => (
        <Caption key={gap} color="text" isBold={title === undefined}>
          {t(`gaps.${gap}`, ELIGIBILITY_LIMITS)}
        </Caption>
      ))}
      <Caption>{t('stillAvailable')}</Caption>
      {children}
    </Banner>
  );
}
