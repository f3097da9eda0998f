import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/index.ts';
import { FullScreenMessage } from './parts/full-screen-message.tsx';

interface FailureScreenProps {
  failure: 'crash' | 'startFailure';
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation('device');
  return (
    <FullScreenMessage
      icon={TriangleAlert}
      tone="warning"
      title={t(`${failure}.title`)}
      message={t(`${failure}.body`)}
    >
      <Button label={t('crash.action')} onPress={onRetry} />
    </FullScreenMessage>
  );
}

/** The router shows this in place of a screen that threw while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();

  function retryWithFreshData(): void {
    // A cached reply may be the cause. Offline, the cache is all that the borrower has.
    if (onlineManager.isOnline()) queryClient.removeQueries();
    void retry();
  }

  return <FailureScreen failure="crash" onRetry={retryWithFreshData} />;
}
