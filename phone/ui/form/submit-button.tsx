import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../banner.tsx';
import { Button, type ButtonProps } from '../button.tsx';
import { Stack } from '../layout.tsx';
import { Caption } from '../text.tsx';
import type { Submission } from './use-schema-form.ts';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: Submission;
  /** Replaces the standard text of `form.submitError`. */
  errorMessage?: string;
}

/** Submits `form`, and says above the button why the last attempt failed. */
export function SubmitButton({ form, errorMessage, ...buttonProps }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <ErrorBanner error={form.submitError} message={errorMessage} />
      {form.hasFieldErrors && (
        <Caption color="bad" align="center">
          {t('checkFields')}
        </Caption>
      )}
      <Button requiresNetwork isBusy={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </Stack>
  );
}
