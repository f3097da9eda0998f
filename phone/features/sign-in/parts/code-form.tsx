import { ApiError } from '@app/core/api/errors.ts';
import { codeAnswerSchema, type CodeAnswer } from '@app/core/api/sign-in.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Figure,
  FONTS,
  FormTextField,
  INPUT_PRESETS,
  Note,
  Row,
  Stack,
  SubmitButton,
  useSchemaForm,
} from '../../../ui/index.ts';
import { formatMobile } from './format-mobile.ts';
import { ResendButton } from './resend-button.tsx';
import type { SentCode } from './sent-code.ts';

interface CodeFormProps {
  sentCode: SentCode;
  submitLabel?: string;
  onVerify: (answer: CodeAnswer) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeRecipient?: () => void;
}

/** Takes a one-time code. Give it `sentCode.requestId` as its key, so that a resend clears it. */
export function CodeForm({
  sentCode,
  submitLabel,
  onVerify,
  onResend,
  onChangeRecipient,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const form = useSchemaForm({
    schema: codeAnswerSchema,
    defaultValues: { requestId: sentCode.requestId, code: '' },
    onSubmit: onVerify,
  });
  const typedCode = useWatch({ control: form.control, name: 'code' });
  const completeCode = codeAnswerSchema.shape.code.safeParse(typedCode).data;
  const submitCode = useEffectEvent(form.submit);
  useEffect(() => {
    if (completeCode !== undefined) submitCode();
  }, [completeCode]);
  const hasNoAttemptsLeft =
    form.submitError instanceof ApiError && form.submitError.params.attemptsLeft === 0;

  return (
    <>
      <Card gap="lg">
        <Row>
          <Stack flex={1}>
            <Figure
              variant="heading"
              label={t('code.sentTo')}
              value={formatMobile(sentCode.recipient)}
            />
          </Stack>
          {onChangeRecipient && (
            <Button
              variant="link"
              label={t('common:change')}
              accessibilityLabel={t('code.changeRecipient')}
              onPress={onChangeRecipient}
            />
          )}
        </Row>
        <FormTextField
          control={form.control}
          name="code"
          label={t('code.label')}
          hint={t('code.hint', { minutes: sentCode.expiresInSeconds / 60 })}
          autoFocus
          selectTextOnFocus
          maxFontSizeMultiplier={1.4}
          style={styles.code}
          {...INPUT_PRESETS.oneTimeCode}
        />
      </Card>
      <SubmitButton
        form={form}
        label={submitLabel ?? t('code.verify')}
        errorMessage={hasNoAttemptsLeft ? t('code.noAttemptsLeft') : undefined}
      />
      <ResendButton resendAt={sentCode.resendAt} onResend={onResend} />
      <Note icon={ShieldCheck} message={t('code.neverShare')} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.semibold,
    fontSize: 32,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
