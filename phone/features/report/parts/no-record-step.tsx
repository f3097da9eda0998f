import { reportApi } from '@app/core/api/report.ts';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, EmptyState, ErrorBanner } from '../../../ui/index.ts';
import { useScoreCheckMutation } from '../queries.ts';
import { IdentityCard } from './identity-card.tsx';

export function NoRecordStep({
  remainingAttemptCount,
}: {
  remainingAttemptCount: number;
}): ReactNode {
  const { t } = useTranslation('report');
  const confirmation = useScoreCheckMutation(reportApi.confirmNoRecord);
  return (
    <>
      <EmptyState
        icon={SearchX}
        tone="warning"
        title={t('noRecord.title')}
        message={t('noRecord.message')}
      />
      <IdentityCard />
      <Button
        variant="secondary"
        label={t('check.correctDetails')}
        onPress={() => router.navigate('/profile')}
      />
      <Caption align="center">
        {remainingAttemptCount > 0
          ? t('noRecord.attemptsLeft', { count: remainingAttemptCount })
          : t('noRecord.noAttemptsLeft')}
      </Caption>
      <ErrorBanner error={confirmation.error} />
      <Button
        label={t('noRecord.confirm')}
        requiresNetwork
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate({})}
      />
      <Caption align="center">{t('noRecord.consequence')}</Caption>
    </>
  );
}
