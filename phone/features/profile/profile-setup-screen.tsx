import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/use-session.ts';
import { Button, Note, QueryScreen } from '../../ui/index.ts';
import { LanguageButton } from '../settings/parts/language-controls.tsx';
import { SignOutButton } from '../sign-in/parts/sign-out-button.tsx';
import { ProfileForm } from './parts/profile-form.tsx';
import { useProfileQuery } from './queries.ts';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'privacy']);
  const { account, updateAccount } = useSession();
  const query = useProfileQuery();

  async function finishSetup(): Promise<void> {
    if (account) await updateAccount({ ...account, hasProfile: true });
  }

  return (
    <QueryScreen
      kind="root"
      title={t('setupTitle')}
      headerAction={<LanguageButton />}
      query={query}
    >
      {(response) => (
        <>
          <Note icon={ShieldCheck} message={t('setupIntro')} />
          <ProfileForm {...response} submitLabel={t('saveAndContinue')} onSaved={finishSetup} />
          <SignOutButton />
          <Button
            variant="link"
            label={t('privacy:deletion.title')}
            onPress={() => router.navigate('/privacy/delete')}
          />
        </>
      )}
    </QueryScreen>
  );
}
