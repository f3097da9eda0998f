import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './banner.tsx';
import { ButtonRow } from './button-row.tsx';
import { Button } from './button.tsx';
import { Sheet, type SheetProps } from './sheet.tsx';
import { Text } from './text.tsx';

interface ConfirmDialogProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the dialog once the action has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  error,
  children,
  ...sheetProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      {children}
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          onPress={sheetProps.onClose}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
