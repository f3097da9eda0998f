import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui/index.ts';

/** A credit report with a score gauge, between a rupee coin and a shield. */
export function WelcomeIllustration(): ReactNode {
  const { colors, fills, tints } = useTheme();
  return (
    <View aria-hidden style={{ width: '28%', maxWidth: 160, aspectRatio: 1 }}>
      <Svg width="100%" height="100%" viewBox="0 0 128 128">
        <Circle cx={64} cy={64} r={60} fill={tints.action} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G transform="rotate(-5 64 62)">
            <Rect
              x={26}
              y={18}
              width={76}
              height={90}
              rx={12}
              fill={colors.card}
              stroke={colors.line}
            />
            <Path d="M40 60a24 24 0 0 1 4.6-14.1" stroke={fills.bad} strokeWidth={6} />
            <Path d="M50.6 40.1A24 24 0 0 1 64 36" stroke={fills.warning} strokeWidth={6} />
            <Path d="M72.2 37.4A24 24 0 0 1 88 60" stroke={fills.good} strokeWidth={6} />
            <Path d="M64 60l11-9" stroke={colors.text} strokeWidth={3} />
            <Circle cx={64} cy={60} r={4} fill={colors.text} />
            <Path d="M40 79h40M40 91h26" stroke={colors.line} strokeWidth={5} />
          </G>
          <Path d="M102 78l18 6v14c0 11-7 18-18 22-11-4-18-11-18-22V84z" fill={colors.action} />
          <Path d="M94 98l6 6 11-12" stroke={colors.onAction} strokeWidth={3.5} />
          <Circle
            cx={21}
            cy={27}
            r={16}
            fill={tints.warning}
            stroke={fills.warning}
            strokeWidth={2}
          />
          <Path
            d="M16 20h11M16 24.5h11M18 20c8 0 8 9-2 9l8 6"
            stroke={colors.warning}
            strokeWidth={2}
          />
        </G>
      </Svg>
    </View>
  );
}
