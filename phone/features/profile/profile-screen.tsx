import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack, QueryScreen, showToast } from '../../ui/index.ts';
import { ProfileForm } from './parts/profile-form.tsx';
import { useProfileQuery } from './queries.ts';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const query = useProfileQuery();

  function finishEditing(): void {
    showToast(t('saved'));
    navigateBack();
  }

  return (
    <QueryScreen title={t('editTitle')} query={query}>
      {(response) => (
        <ProfileForm {...response} submitLabel={t('common:save')} onSaved={finishEditing} />
      )}
    </QueryScreen>
  );
}
