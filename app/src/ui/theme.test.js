import { avatarColors, colors, tones } from './theme.js';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('all text has a contrast of 4.5 on each ground that it stands on', () => {
  const inks = [colors.text, ...Object.values(tones).map(({ ink }) => ink)];
  const grounds = [colors.card, colors.page, colors.field, colors.tint];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...Object.values(tones).map(({ ink, ground }) => [ink, ground]),
    ...avatarColors.map((ground) => [colors.text, ground]),
    ...[colors.brandDark, colors.danger, colors.text].map((ground) => [colors.inverse, ground]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
