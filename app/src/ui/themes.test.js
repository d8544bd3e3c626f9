import palettes from './palettes.json';
import { THEMES } from './themes.js';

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

const across = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test('both themes fill the same roles', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});

describe.each(Object.values(THEMES))('the $scheme theme', ({ avatarColors, colors, tones }) => {
  const toneInks = Object.values(tones).map(({ ink }) => ink);
  const toneGrounds = Object.values(tones).map(({ ground }) => ground);
  const surfaces = [colors.card, colors.page, colors.field, colors.tint, colors.toast];

  test('gives all text a contrast of 4.5 on each ground that it stands on', () => {
    const pairs = [
      ...across([colors.text, ...toneInks], surfaces),
      ...across([colors.text, colors.muted, colors.brandInk], toneGrounds),
      ...Object.values(tones).map(({ ink, ground }) => [ink, ground]),
      ...across([colors.text], avatarColors),
      ...across([colors.inverse], [colors.accent, ...toneInks]),
      ...across([colors.white], [colors.black, colors.errorToast]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test('gives icons and the edges of controls a contrast of 3', () => {
    const pairs = [...across([colors.accent], surfaces), [colors.outline, colors.card]];
    expect(pairs.filter((pair) => contrast(pair) < 3)).toEqual([]);
  });
});
