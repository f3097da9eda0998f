import {
  getScoreBand,
  MAX_SCORE,
  MIN_SCORE,
  SCORE_BANDS,
  type ScoreBandName,
} from '@app/core/credit/score-bands.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Caption, Row, Stack, Text, useTheme, type Tone } from '../../../ui/index.ts';
import { useScoreChangeText } from './use-score-change-text.ts';

const WIDTH = 264;
const HEIGHT = 146;
const CENTRE = WIDTH / 2;
const RADIUS = 118;
const ARC_WIDTH = 14;
const MARKER_RADIUS = 11;
/** In score points, on each side of a band. */
const BAND_GAP = 1.5;

export const BAND_STYLES: Record<ScoreBandName, { tone: Tone; opacity: number }> = {
  poor: { tone: 'bad', opacity: 1 },
  fair: { tone: 'warning', opacity: 1 },
  good: { tone: 'good', opacity: 0.55 },
  excellent: { tone: 'good', opacity: 1 },
};

function getPoint(score: number): { x: number; y: number } {
  const angle = (Math.PI * (score - MIN_SCORE)) / (MAX_SCORE - MIN_SCORE);
  return { x: CENTRE - RADIUS * Math.cos(angle), y: CENTRE - RADIUS * Math.sin(angle) };
}

function buildArcPath(fromScore: number, toScore: number): string {
  const start = getPoint(fromScore);
  const end = getPoint(toScore);
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

interface ScoreGaugeProps {
  score: number;
  scoreChange: number | null;
}

export function ScoreGauge({ score, scoreChange }: ScoreGaugeProps): ReactNode {
  const { t } = useTranslation('report');
  const { colors, fills } = useTheme();
  const getChangeText = useScoreChangeText();
  const band = t(`score.bands.${getScoreBand(score).name}`);
  const change = scoreChange === null ? '' : getChangeText(scoreChange);
  const marker = getPoint(score);

  return (
    <View
      accessible
      role="img"
      aria-label={t('score.gauge', { score, band, change }).trim()}
      style={styles.gauge}
    >
      <View style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {SCORE_BANDS.map(({ name, minScore, maxScore }) => (
            <Path
              key={name}
              d={buildArcPath(minScore + BAND_GAP, maxScore - BAND_GAP)}
              fill="none"
              stroke={fills[BAND_STYLES[name].tone]}
              strokeOpacity={BAND_STYLES[name].opacity}
              strokeWidth={ARC_WIDTH}
            />
          ))}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            fill={colors.card}
            stroke={colors.text}
            strokeWidth={4}
          />
        </Svg>
        <Stack gap="none" align="center" justify="flex-end" style={StyleSheet.absoluteFill}>
          <Text variant="display">{score}</Text>
          <Row gap="sm">
            <Text maxFontSizeMultiplier={1.2}>{band}</Text>
            {scoreChange !== null && scoreChange !== 0 && (
              <Text isBold color={scoreChange > 0 ? 'good' : 'bad'} maxFontSizeMultiplier={1.2}>
                {change}
              </Text>
            )}
          </Row>
        </Stack>
      </View>
      <Row justify="space-between">
        <Caption>{MIN_SCORE}</Caption>
        <Caption>{MAX_SCORE}</Caption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '100%', maxWidth: WIDTH, alignSelf: 'center' },
});
