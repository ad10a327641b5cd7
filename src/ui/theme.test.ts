import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_scheme, { colors, tones }) => {
  describe.each(['page', 'card', 'field'] as const)('on %s', surface => {
    test.each(['textPrimary', 'textBody', 'textSecondary', 'accent'] as const)(
      '%s has enough contrast',
      textColor => {
        expect(
          getContrast(colors[textColor], colors[surface]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  });

  test.each(Object.entries(tones))(
    '%s text has enough contrast on its fill',
    (_tone, { text, fill }) => {
      expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
