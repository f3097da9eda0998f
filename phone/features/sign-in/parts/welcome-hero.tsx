import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, Note, Row, Stack } from '../../../ui/index.ts';
import { WelcomeIllustration } from './welcome-illustration.tsx';

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <Stack gap="sm">
      <Row>
        <Heading variant="headline" style={{ flex: 1 }}>
          {t('welcome.headline')}
        </Heading>
        <WelcomeIllustration />
      </Row>
      <Note icon={TrendingUp} message={t('welcome.score')} />
      <Note icon={ShieldCheck} message={t('welcome.alerts')} />
      <Note icon={EyeOff} message={t('welcome.offers')} />
    </Stack>
  );
}
