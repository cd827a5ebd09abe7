import { darkTheme, lightTheme, type ColorName } from './theme';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tones = ['accent', 'success', 'warning', 'error', 'progress', 'neutral'] as const;
const colorPairs: (readonly [ColorName, ColorName])[] = [
  ...(['text', 'textSecondary', 'textTertiary', ...tones] as const).flatMap((text) =>
    (['background', 'surface', 'mutedSurface'] as const).map((ground) => [text, ground] as const),
  ),
  ...tones.map((tone) => [tone, `${tone}Tint`] as const),
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
  ['summaryLabel', 'summaryStart'],
  ['summaryGreen', 'summaryStart'],
];

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps the text contrast of the %s theme at 4.5 or more', (_name, { colors }) => {
  const failingPairs = colorPairs.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
