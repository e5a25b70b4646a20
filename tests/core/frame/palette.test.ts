import { PALETTES } from '@/constants/palette';

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);

const PAIRS = [
  ...['ink', 'muted', 'accent', 'danger'].flatMap((text) =>
    ['page', 'card', 'quiet', 'wash'].map((ground) => [text, ground]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onHero', 'hero'],
];

test.each(Object.entries(PALETTES))('%s text keeps a contrast of 4.5', (_, palette) => {
  const faint = PAIRS.filter((roles) => {
    const levels = roles.map((role) => luminance(palette[role]));
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(faint).toEqual([]);
});
