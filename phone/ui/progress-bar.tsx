import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout.tsx';
import { RADII, useTheme, type Tone } from './theme.ts';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Splits the bar into steps. */
  segmentCount?: number;
  tone?: Tone;
}

const toPercent = (fraction: number): number =>
  Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

export function ProgressBar({
  label,
  fraction,
  segmentCount = 1,
  tone = 'action',
}: ProgressBarProps): ReactNode {
  const { colors, fills } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(fraction)}
      gap="xs"
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={{ flex: 1, borderRadius: RADII.round, backgroundColor: colors.line }}
        >
          <View
            style={{
              width: `${toPercent(fraction * segmentCount - index)}%`,
              height: 6,
              borderRadius: RADII.round,
              backgroundColor: fills[tone],
            }}
          />
        </View>
      ))}
    </Row>
  );
}
