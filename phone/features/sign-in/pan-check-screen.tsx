import { signInApi } from '@app/core/api/sign-in.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useSession } from '../../api/use-session.ts';
import {
  Card,
  FormTextField,
  Heading,
  IconCircle,
  INPUT_PRESETS,
  Row,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
} from '../../ui/index.ts';
import { FreshAccountCard } from './parts/fresh-account-card.tsx';
import { SignOutButton } from './parts/sign-out-button.tsx';

export function PanCheckScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const api = useApi();
  const { updateAccount } = useSession();
  const form = useSchemaForm({
    schema: signInApi.passPanCheck.body,
    defaultValues: { pan: '' },
    onSubmit: async (body) => updateAccount(await api.call(signInApi.passPanCheck, { body })),
  });

  return (
    <Screen kind="root" title={t('panCheck.title')}>
      <Card gap="md">
        <Row>
          <IconCircle icon={ShieldCheck} />
          <Heading>{t('panCheck.heading')}</Heading>
        </Row>
        <Text color="muted">{t('panCheck.reason')}</Text>
        <FormTextField
          control={form.control}
          name="pan"
          label={t('panCheck.pan')}
          onSubmitEditing={form.submit}
          {...INPUT_PRESETS.pan}
        />
        <SubmitButton form={form} label={t('common:continue')} />
      </Card>
      <FreshAccountCard />
      <SignOutButton />
    </Screen>
  );
}
