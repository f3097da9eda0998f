import { signInApi } from '@app/core/api/sign-in.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useSession } from '../../api/use-session.ts';
import { FormTextField, INPUT_PRESETS, Screen, Text } from '../../ui/index.ts';
import { ContactVerification } from './parts/contact-verification.tsx';
import { VerifiedEmailCard } from './parts/verified-email-card.tsx';

export function EmailScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const api = useApi();
  const verifiedEmail = useSession().account?.email ?? null;

  return (
    <Screen title={t('email.title')}>
      <Text color="muted">{t('email.intro')}</Text>
      {verifiedEmail !== null && <VerifiedEmailCard email={verifiedEmail} />}
      <ContactVerification
        schema={signInApi.requestEmailCode.body}
        defaultValues={{ email: '' }}
        getRecipient={({ email }) => email}
        requestCode={(body) => api.call(signInApi.requestEmailCode, { body })}
        verifyEndpoint={signInApi.verifyEmail}
        successMessage={t('email.saved')}
      >
        {({ control, submit }) => (
          <FormTextField
            control={control}
            name="email"
            label={verifiedEmail === null ? t('email.label') : t('email.newLabel')}
            onSubmitEditing={submit}
            {...INPUT_PRESETS.email}
          />
        )}
      </ContactVerification>
    </Screen>
  );
}
