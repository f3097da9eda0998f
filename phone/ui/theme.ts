import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { useColorScheme } from 'react-native';

/** The argument of expo-font's `useFonts`. Mukta covers both Latin and Devanagari. */
export const FONT_ASSETS = { Mukta_400Regular, Mukta_600SemiBold };

export const FONTS = { regular: 'Mukta_400Regular', semibold: 'Mukta_600SemiBold' } as const;

/** Line heights leave room for Devanagari vowel signs. `display` is for digits only. */
export const TYPE_SCALE = {
  caption: { fontSize: 14, lineHeight: 21, fontFamily: FONTS.regular },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONTS.regular },
  heading: { fontSize: 18, lineHeight: 27, fontFamily: FONTS.semibold },
  title: { fontSize: 22, lineHeight: 32, fontFamily: FONTS.semibold },
  headline: { fontSize: 28, lineHeight: 38, fontFamily: FONTS.semibold },
  figure: { fontSize: 36, lineHeight: 50, fontFamily: FONTS.semibold },
  display: { fontSize: 56, lineHeight: 68, fontFamily: FONTS.semibold },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADII = { small: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const MIN_TARGET_SIZE = 48;
export const HEADER_HEIGHT = 60;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 600;

const LIGHT_COLORS = {
  background: '#F5F7F6',
  card: '#FFFFFF',
  line: '#DDE4E1',
  /** The outline of a control, which needs a contrast of 3. */
  outline: '#7C8A86',
  text: '#12211F',
  muted: '#55635F',
  action: '#0B6B5D',
  onAction: '#FFFFFF',
  good: '#136C43',
  warning: '#8A5200',
  bad: '#B3261E',
  selectedSegment: '#FFFFFF',
  scrim: 'rgba(6, 16, 14, 0.55)',
};
export type ColorName = keyof typeof LIGHT_COLORS;

export type Tone = 'neutral' | 'action' | 'good' | 'warning' | 'bad';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Backgrounds on which `text`, `muted` and the tone's own colour keep a contrast of 4.5. */
  tints: Record<Tone, string>;
  /** Fills for bars, gauges and charts. Never for text. */
  fills: Record<Tone, string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tints: {
    neutral: '#E8EDEB',
    action: '#DDEFEB',
    good: '#E0F2E7',
    warning: '#FCEFD9',
    bad: '#FBE7E4',
  },
  fills: {
    neutral: '#7C8A86',
    action: '#0B6B5D',
    good: '#17825A',
    warning: '#C6780E',
    bad: '#C4402F',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0E1615',
    card: '#182321',
    line: '#2B3936',
    outline: '#71827E',
    text: '#E8EFED',
    muted: '#9DADA9',
    action: '#5FD0BC',
    onAction: '#06231E',
    good: '#7FD8A4',
    warning: '#F0B65A',
    bad: '#F2968A',
    selectedSegment: '#41534F',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tints: {
    neutral: '#24312E',
    action: '#14352F',
    good: '#163325',
    warning: '#382B14',
    bad: '#3D211D',
  },
  fills: {
    neutral: '#71827E',
    action: '#5FD0BC',
    good: '#7FD8A4',
    warning: '#F0B65A',
    bad: '#F2968A',
  },
};

/** Follows the system's light or dark setting. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** The colour of text or an icon on the tint of `tone`. */
export function getToneColor(tone: Tone): ColorName {
  return tone === 'neutral' ? 'muted' : tone;
}
