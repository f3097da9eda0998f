import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOnline } from '../../api/use-is-online.ts';
import {
  Button,
  Caption,
  Card,
  ErrorBanner,
  FormCheckbox,
  FormTextField,
  INPUT_PRESETS,
  Row,
  Screen,
  SPACING,
  Stack,
  useSchemaForm,
} from '../../ui/index.ts';
import { LanguageButton } from '../settings/parts/language-controls.tsx';
import { ConsentNoticeButton } from './parts/consent-notice-button.tsx';
import { isResendBlocked } from './parts/sent-code.ts';
import { UnavailableBanner } from './parts/unavailable-banner.tsx';
import { WelcomeHero } from './parts/welcome-hero.tsx';
import { signInFormSchema, useSignInFlow } from './queries.ts';

const CONSENT_FIELDS = [
  { name: 'bureauConsent', purpose: 'bureau' },
  { name: 'dataUseConsent', purpose: 'data-use' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'consents', 'common']);
  const isOnline = useIsOnline();
  const { pending, sendCode } = useSignInFlow();
  const form = useSchemaForm({
    schema: signInFormSchema,
    defaultValues: { mobile: '', bureauConsent: false, dataUseConsent: false },
    async onSubmit(values) {
      // The next screen makes room only for a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      if (!isResendBlocked(pending?.sentCode, values.mobile)) await sendCode(values);
      router.navigate('/code');
    },
  });

  return (
    <Screen
      kind="root"
      title={t('common:appName')}
      headerAction={<LanguageButton />}
      hasOfflineBanner={false}
    >
      <WelcomeHero />
      <Card gap="xs" style={{ marginTop: SPACING.sm }}>
        <FormTextField
          control={form.control}
          name="mobile"
          label={t('welcome.mobile')}
          {...INPUT_PRESETS.mobile}
        />
        {CONSENT_FIELDS.map(({ name, purpose }) => (
          <Row key={name} gap="none" align="flex-start" style={{ marginRight: -SPACING.md }}>
            <Stack flex={1}>
              <FormCheckbox
                control={form.control}
                name={name}
                label={t(`consents:${purpose}.agreement`)}
                hint={t(`consents:${purpose}.summary`)}
              />
            </Stack>
            <ConsentNoticeButton purpose={purpose} />
          </Row>
        ))}
        <Stack gap="sm">
          <UnavailableBanner />
          {isOnline && <ErrorBanner error={form.submitError} />}
          <Button label={t('welcome.sendCode')} isBusy={form.isSubmitting} onPress={form.submit} />
        </Stack>
      </Card>
      <Caption align="center">{t('common:notALender')}</Caption>
      <Row justify="space-evenly" canWrap>
        <Button
          variant="link"
          icon={Calculator}
          label={t('welcome.calculator')}
          onPress={() => router.navigate('/emi-calculator')}
        />
        <Button
          variant="link"
          icon={FileLock}
          label={t('welcome.privacyNotice')}
          onPress={() => router.navigate('/privacy-notice')}
        />
      </Row>
    </Screen>
  );
}
