import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, IconCircle, Row, Stack, Text } from '../../../ui/index.ts';
import { useProfileQuery } from '../../profile/queries.ts';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['settings', 'profile']);
  const fullName = useProfileQuery().data?.profile?.fullName;
  return (
    <Card onPress={() => router.navigate('/profile')}>
      <Row>
        <IconCircle icon={UserRound} />
        <Stack gap="none" flex={1}>
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {fullName ?? t('profile:editTitle')}
          </Text>
          <Caption>{t('editProfile')}</Caption>
        </Stack>
      </Row>
    </Card>
  );
}
