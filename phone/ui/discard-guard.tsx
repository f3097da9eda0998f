import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './confirm-dialog.tsx';

/** Asks before the back button or gesture removes a screen that holds unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const { t } = useTranslation();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasUnsavedInput && !isDiscarded, setBlockedNavigation);

  function discardInput(): void {
    setIsDiscarded(true);
    setBlockedNavigation(undefined);
    blockedNavigation?.repeat();
  }

  return (
    <ConfirmDialog
      isOpen={blockedNavigation !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={discardInput}
      onClose={() => setBlockedNavigation(undefined)}
    />
  );
}
