import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Icon, Row, Stack, Text } from '../../../ui/index.ts';

interface AlertCountCardProps {
  openCount: number;
  detail?: string;
  onPress: () => void;
}

export function AlertCountCard({ openCount, detail, onPress }: AlertCountCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  return (
    <Card tone="warning" onPress={onPress}>
      <Row>
        <Icon icon={TriangleAlert} color="warning" />
        <Stack gap="none" flex={1}>
          <Text isBold>{t('openCount', { count: openCount })}</Text>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </Stack>
      </Row>
    </Card>
  );
}
