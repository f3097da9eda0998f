import { DARK_THEME, LIGHT_THEME } from '@app/phone/ui/theme.ts';

/** Relative luminance as WCAG 2.2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds, backgrounds, minContrast) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => computeContrast(...pair) < minContrast);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tints, fills }) => {
  const surfaces = [colors.background, colors.card];

  test('every text colour has a contrast of 4.5 on every surface and tint', () => {
    const { text, muted, action, good, warning, bad } = colors;
    const backgrounds = [...surfaces, ...Object.values(tints)];

    expect(
      findLowContrastPairs([text, muted, action, good, warning, bad], backgrounds, 4.5),
    ).toEqual([]);
  });

  test('a filled button’s label has a contrast of 4.5', () => {
    expect(computeContrast(colors.onAction, colors.action)).toBeGreaterThanOrEqual(4.5);
  });

  test('outlines and fills have a contrast of 3 on every surface', () => {
    expect(findLowContrastPairs([colors.outline, ...Object.values(fills)], surfaces, 3)).toEqual(
      [],
    );
  });
});
