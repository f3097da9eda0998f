import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, IconCircle, Row, Stack, Text } from '../../../ui/index.ts';
import { WelcomeIllustration } from './welcome-illustration.tsx';

const BENEFITS = [
  { name: 'score', icon: TrendingUp },
  { name: 'alerts', icon: ShieldCheck },
  { name: 'offers', icon: EyeOff },
] as const;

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
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name}>
          <IconCircle icon={icon} size={32} />
          <Text>{t(`welcome.${name}`)}</Text>
        </Row>
      ))}
    </Stack>
  );
}
