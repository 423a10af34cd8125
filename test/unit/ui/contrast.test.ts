import { PALETTES } from '@/ui/tokens';

// The minimum ratios of WCAG 2.2: criteria 1.4.6, 1.4.3 and 1.4.11.
const AAA_TEXT = 7;
const AA_TEXT = 4.5;
const AA_CONTROL = 3;

const BACKGROUNDS = ['paper', 'surface', 'wash', 'accentWash', 'dangerWash'] as const;

const REQUIREMENTS = [
  // The Arabic text is ink. Its verse numbers and slots are accent.
  { foreground: 'ink', backgrounds: BACKGROUNDS, minRatio: AAA_TEXT },
  { foreground: 'accent', backgrounds: ['paper', 'surface', 'accentWash'], minRatio: AAA_TEXT },
  { foreground: 'accent', backgrounds: ['wash', 'dangerWash'], minRatio: AA_TEXT },
  { foreground: 'muted', backgrounds: BACKGROUNDS, minRatio: AA_TEXT },
  { foreground: 'danger', backgrounds: BACKGROUNDS, minRatio: AA_TEXT },
  { foreground: 'onAccentFill', backgrounds: ['accentFill'], minRatio: AA_TEXT },
  { foreground: 'outline', backgrounds: BACKGROUNDS, minRatio: AA_CONTROL },
] as const;

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio matches known ratios', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('in the %s palette', (_, colors) => {
  describe.each(REQUIREMENTS)('$foreground', ({ foreground, backgrounds, minRatio }) => {
    test.each(backgrounds)(`has a contrast of at least ${minRatio} on %s`, (background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        minRatio,
      );
    });
  });
});
