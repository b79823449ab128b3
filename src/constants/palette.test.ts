import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

/** Every text color with each background that it is drawn on. */
const TEXT_PAIRS: [keyof Palette, keyof Palette][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['secondaryText', 'background'],
  ['secondaryText', 'surface'],
  ['secondaryText', 'divider'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onHeader', 'header'],
  ['success', 'surface'],
  ['success', 'successContainer'],
  ['error', 'background'],
  ['error', 'surface'],
  ['error', 'errorContainer'],
  ['onError', 'error'],
  ['warning', 'surface'],
  ['warning', 'warningContainer'],
];

/** As WCAG 2.2 defines it. */
function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    const luminances = [foreground, background].map((name) => calculateLuminance(palette[name]));

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
