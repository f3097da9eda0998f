import type { PointRange } from '@app/core/credit/model/estimate.ts';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Caption, Row, Stack, Text } from '../../../ui/index.ts';

function ChangeBadge({ points: { min, max } }: { points: PointRange }): ReactNode {
  const { t } = useTranslation('simulator', { keyPrefix: 'result' });
  if (max > 0) return <Badge tone="good" icon={TrendingUp} label={t('up', { min, max })} />;
  if (min === 0) return <Badge label={t('unchanged')} />;
  return (
    <Badge
      tone="bad"
      icon={TrendingDown}
      label={t('down', { min: Math.abs(max), max: Math.abs(min) })}
    />
  );
}

interface ScenarioResultProps {
  score: number;
  /** Undefined while an input is invalid. */
  points: PointRange | undefined;
}

export function ScenarioResult({ score, points }: ScenarioResultProps): ReactNode {
  const { t } = useTranslation('simulator', { keyPrefix: 'result' });
  if (!points) return <Text>{t('invalid')}</Text>;
  const isChanged = points.min !== points.max;
  return (
    <Stack accessible role="status" aria-live="polite" gap="none" testID="live-result">
      <Caption>{isChanged ? t('estimate', { score }) : t('now')}</Caption>
      <Row gap="sm" canWrap style={{ rowGap: 0 }}>
        <Text variant="title">
          {isChanged ? t('range', { min: score + points.min, max: score + points.max }) : score}
        </Text>
        <ChangeBadge points={points} />
      </Row>
    </Stack>
  );
}
