import { colors, tones } from '..';

const WCAG_AA_RATIO = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...Object.values(colors.onPanel).map((foreground) => [foreground, colors.panel]),
  [colors.panelTextSecondary, colors.panelRaised],
  [colors.textInverse, colors.accent],
  [colors.text, colors.severity[2]],
  [colors.text, colors.resolved],
])('%s on %s meets WCAG AA', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});
