import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/use-session.ts';
import { Banner, Button, ErrorBanner } from '../../ui/index.ts';
import { FullScreenMessage } from './parts/full-screen-message.tsx';
import { useIsBiometricsEnrolled } from './queries.ts';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation(['device', 'signIn']);
  const session = useSession();
  const signOut = useMutation({ mutationFn: session.signOut });
  const isEnrolled = useIsBiometricsEnrolled();
  return (
    <FullScreenMessage
      icon={LockKeyhole}
      title={t('lock.title')}
      message={t(isEnrolled ? 'lock.body' : 'lock.notEnrolled')}
    >
      <Button label={t('lock.unlock')} isDisabled={!isEnrolled} onPress={onUnlock} />
      <Button
        label={t('lock.signOut')}
        variant="link"
        isBusy={signOut.isPending}
        onPress={signOut.mutate}
      />
      {session.account?.mobile === null && (
        <Banner tone="warning" message={t('signIn:signOut.noMobileWarning')} />
      )}
      <ErrorBanner error={signOut.error} />
    </FullScreenMessage>
  );
}
