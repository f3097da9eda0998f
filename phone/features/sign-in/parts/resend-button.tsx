import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, showToast, useCurrentTime } from '../../../ui/index.ts';

interface ResendButtonProps {
  resendAt: number;
  onResend: () => Promise<void>;
}

export function ResendButton({ resendAt, onResend }: ResendButtonProps): ReactNode {
  const { t } = useTranslation('signIn');
  const seconds = Math.ceil((resendAt - useCurrentTime(1000)) / 1000);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(t('code.resent')),
  });
  return (
    <>
      <ErrorBanner error={resend.error} />
      <Button
        variant="link"
        label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
        isDisabled={seconds > 0}
        isBusy={resend.isPending}
        requiresNetwork
        onPress={resend.mutate}
      />
    </>
  );
}
