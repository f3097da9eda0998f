import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, TYPE_SCALE, useTheme, type ColorName, type TextVariant } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  align?: 'left' | 'center' | 'right';
}

/** Large figures scale less, so that an amount never breaks across lines. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.6,
  headline: 1.3,
  figure: 1.3,
  display: 1.2,
};

export function Text({
  variant = 'body',
  color = 'text',
  isBold = false,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPE_SCALE[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        isBold && { fontFamily: FONTS.semibold },
        style,
      ]}
      {...props}
    />
  );
}

/** Small, muted, supporting text. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="muted" {...props} />;
}

/** Level 1 is the screen's title, which `Screen` renders. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" isBold {...props} />;
}
