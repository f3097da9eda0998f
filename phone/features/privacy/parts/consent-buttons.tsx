import type { Consent } from '@app/core/api/consents.ts';
import { canGrantAgain, hasWithdrawableApplication } from '@app/core/consents.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  ErrorBanner,
  showToast,
  useOpenState,
  type ButtonProps,
} from '../../../ui/index.ts';
import { useConsentMutation } from '../queries.ts';

export interface ConsentButtonsProps {
  consent: Consent;
  title: string;
  /** The consents for lenders that end together with this one. */
  dependentConsents?: Consent[];
  isRenewalDue?: boolean;
}

/** Each choice is one tap. Only a withdrawal that would also end an application asks first. */
export function ConsentButtons({
  consent,
  title,
  dependentConsents = [],
  isRenewalDue = false,
}: ConsentButtonsProps): ReactNode {
  const { t } = useTranslation('privacy');
  const dialog = useOpenState();
  const mutation = useConsentMutation(consent);
  const lenderNames = dependentConsents
    .filter(hasWithdrawableApplication)
    .map(({ recipientName }) => recipientName);

  function saveChoice(isGranted: boolean): void {
    mutation.mutate(isGranted, {
      onSuccess() {
        dialog.close();
        showToast(t(isGranted ? 'consent.given' : 'consent.withdrawn'));
      },
    });
  }

  function getButtonProps(action: 'give' | 'renew' | 'withdraw'): ButtonProps {
    const label = t(`consent.${action}`);
    const isGranted = action !== 'withdraw';
    const needsConfirmation = !isGranted && lenderNames.length > 0;
    return {
      label,
      accessibilityLabel: t('consent.actionLabel', { action: label, title }),
      isBusy: mutation.isPending && mutation.variables === isGranted,
      requiresNetwork: true,
      onPress: needsConfirmation ? dialog.open : () => saveChoice(isGranted),
    };
  }

  const isInForce = consent.status === 'granted';
  return (
    <>
      {!dialog.isOpen && <ErrorBanner error={mutation.error} />}
      {isRenewalDue && <Button {...getButtonProps('renew')} />}
      {isInForce && <Button variant="secondary" {...getButtonProps('withdraw')} />}
      {!isInForce && canGrantAgain(consent) && <Button {...getButtonProps('give')} />}
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('consent.confirmTitle')}
        message={t('consent.confirmMessage', { lenderNames: lenderNames.join(', ') })}
        confirmLabel={t('consent.withdraw')}
        isDestructive
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => saveChoice(false)}
        onClose={dialog.close}
      />
    </>
  );
}
