import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getToneColor, RADII, useTheme, type ColorName, type Tone } from './theme.ts';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or the control's label beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'action', size = 40 }: IconCircleProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADII.round,
        backgroundColor: tints[tone],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={getToneColor(tone)} size={size / 2} />
    </View>
  );
}
