import { PALETTES } from '@/theme/palette';

const TONES = ['ink', 'quiet', 'accent', 'good', 'caution', 'danger'];

/** Each surface, with the tones of the text on it. */
const SURFACES = {
  page: TONES,
  card: TONES,
  inset: TONES,
  raised: ['ink'],
  tint: ['accent', 'ink', 'quiet'],
  fill: ['white']
};

/** WCAG 2's relative luminance of a #rrggbb colour. */
function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('the ratio is WCAG’s', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('%s', (_, palette) => {
  test.each(Object.entries(SURFACES))(
    'text on %s has 4.5:1',
    (surface, tones) => {
      expect(
        tones.filter(tone => contrast(palette[tone], palette[surface]) < 4.5)
      ).toEqual([]);
    }
  );
});
