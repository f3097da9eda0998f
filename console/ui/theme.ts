// The light theme of LOOK.md.
import { createTheme, type MantineColorsTuple } from '@mantine/core';

/** Mantine takes a ground from the first shades of a colour, and text and fills from the last. */
function createShades(tint: string, color: string, hoverColor = color): MantineColorsTuple {
  return [tint, tint, tint, tint, color, color, color, hoverColor, color, color];
}

export const THEME = createTheme({
  fontFamily: 'Mukta, sans-serif',
  fontSizes: { xs: '0.875rem', sm: '0.9375rem' },
  headings: {
    fontWeight: '600',
    sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.125rem' } },
  },
  black: '#12211F',
  primaryColor: 'teal',
  colors: {
    teal: createShades('#DDEFEB', '#0B6B5D', '#095649'),
    green: createShades('#E0F2E7', '#136C43'),
    yellow: createShades('#FCEFD9', '#8A5200'),
    red: createShades('#FBE7E4', '#B3261E', '#921F18'),
    // prettier-ignore
    gray: ['#F5F7F6', '#E8EDEB', '#DDE4E1', '#DDE4E1', '#7C8A86', '#66746F', '#55635F', '#55635F', '#2B3936', '#12211F'],
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Badge: {
      defaultProps: { variant: 'light', size: 'lg', tt: 'none', fz: 'xs', miw: 'max-content' },
    },
    // The scroll lock injects a style element without the nonce.
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        lockScroll: false,
        closeButtonProps: { 'aria-label': 'Close dialog' },
      },
      styles: { title: { fontWeight: 600, fontSize: '1.125rem' } },
    },
    NavLink: { defaultProps: { bdrs: 'md', py: 6 } },
    NumberInput: {
      defaultProps: {
        hideControls: true,
        thousandSeparator: ',',
        thousandsGroupStyle: 'lakh',
        allowedDecimalSeparators: ['.'],
      },
    },
    Notification: {
      defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
    },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    },
  },
});
