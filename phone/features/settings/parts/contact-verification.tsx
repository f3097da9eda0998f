import type { CodeAnswer, CodeRequest, signInApi } from '@app/core/api/sign-in.ts';
import { useState, type ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { useSession } from '../../../api/use-session.ts';
import {
  Card,
  DiscardGuard,
  navigateBack,
  showToast,
  SubmitButton,
  useSchemaForm,
  type SchemaForm,
} from '../../../ui/index.ts';
import { CodeForm } from '../../sign-in/parts/code-form.tsx';
import { createSentCode, isResendBlocked, type SentCode } from '../../sign-in/parts/sent-code.ts';

interface ContactVerificationProps<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  getRecipient: (values: Values) => string;
  requestCode: (values: Values) => Promise<CodeRequest>;
  verifyEndpoint: typeof signInApi.verifyEmail | typeof signInApi.changeMobile;
  successMessage: string;
  /** Renders the fields of the first step. */
  children: (form: SchemaForm<Values, Values>) => ReactNode;
}

/** Takes a new e-mail address or mobile number, then the code that was sent to it. */
export function ContactVerification<Values extends FieldValues>({
  schema,
  defaultValues,
  getRecipient,
  requestCode,
  verifyEndpoint,
  successMessage,
  children,
}: ContactVerificationProps<Values>): ReactNode {
  const { t } = useTranslation('signIn');
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const verification = useApiMutation(verifyEndpoint, { onSuccess: useSession().updateAccount });

  async function sendCode(values: Values): Promise<void> {
    setSentCode(createSentCode(getRecipient(values), await requestCode(values)));
  }

  async function verifyCode(body: CodeAnswer): Promise<void> {
    await verification.mutateAsync({ body });
    showToast(successMessage);
    navigateBack();
  }

  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      if (!isResendBlocked(sentCode, getRecipient(values))) await sendCode(values);
      setIsEnteringCode(true);
    },
  });
  const isUnverified = verification.isIdle || verification.isError;

  return (
    <>
      {sentCode && isEnteringCode ? (
        <CodeForm
          key={sentCode.requestId}
          sentCode={sentCode}
          onVerify={verifyCode}
          onResend={() => sendCode(schema.parse(form.getValues()))}
          onChangeRecipient={() => setIsEnteringCode(false)}
        />
      ) : (
        <Card gap="lg">
          {children(form)}
          <SubmitButton form={form} label={t('welcome.sendCode')} />
        </Card>
      )}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && isUnverified} />
    </>
  );
}
