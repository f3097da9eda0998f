import { signInApi } from '@app/core/api/sign-in.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { FormTextField, INPUT_PRESETS, Screen, Text } from '../../ui/index.ts';
import { ContactVerification } from './parts/contact-verification.tsx';

export function ChangeMobileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'profile']);
  const api = useApi();

  return (
    <Screen title={t('mobile.changeTitle')}>
      <Text color="muted">{t('mobile.intro')}</Text>
      <ContactVerification
        schema={signInApi.requestMobileChangeCode.body}
        defaultValues={{ mobile: '', pan: '' }}
        getRecipient={({ mobile }) => mobile}
        requestCode={(body) => api.call(signInApi.requestMobileChangeCode, { body })}
        verifyEndpoint={signInApi.changeMobile}
        successMessage={t('mobile.saved')}
      >
        {({ control, submit }) => (
          <>
            <FormTextField
              control={control}
              name="mobile"
              label={t('mobile.label')}
              {...INPUT_PRESETS.mobile}
            />
            <FormTextField
              control={control}
              name="pan"
              label={t('profile:pan')}
              onSubmitEditing={submit}
              {...INPUT_PRESETS.pan}
            />
          </>
        )}
      </ContactVerification>
    </Screen>
  );
}
