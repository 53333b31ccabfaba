import { palettes } from './theme';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColorNames = ['text', 'secondaryText', 'accent', 'delivered', 'waiting', 'failed'];

describe.each([
  ['light', palettes.screen.light],
  ['dark', palettes.screen.dark],
  ['dark sheet', palettes.sheet.dark],
])('in the %s palette', (_name, colors) => {
  test.each([
    ...textColorNames.map((name) => [name, 'background']),
    ...textColorNames.map((name) => [name, 'group']),
    ['textOnAccent', 'accent'],
  ])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
