import type { Profile } from '@app/core/api/profile.ts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Badge, Caption, Card } from '../../../ui/index.ts';
import { IdentityRows } from './identity-rows.tsx';

export function VerifiedIdentityCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <Card>
      <Badge tone="good" icon={Lock} label={t('verifiedIdentity.badge')} />
      <IdentityRows profile={profile} />
      <Caption>{t('verifiedIdentity.reason')}</Caption>
      <ActionRow label={t('verifiedIdentity.action')} onPress={() => router.navigate('/help')} />
    </Card>
  );
}
