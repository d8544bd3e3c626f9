// docs/look.md says what each role is for. The palettes are JSON so that the build reads them too.
import palettes from './palettes.json';

// A person keeps their hue in both themes.
const AVATAR_COLORS = [
  { light: '#A8DEDF', dark: '#23605F' },
  { light: '#FFD3A0', dark: '#7A4C1C' },
  { light: '#BCC8FF', dark: '#3F4C94' },
  { light: '#AFE4C9', dark: '#286344' },
  { light: '#FFC2C2', dark: '#853B3E' },
  { light: '#DCC5F2', dark: '#624289' },
  { light: '#F5E49A', dark: '#675A1B' },
  { light: '#B5DCF7', dark: '#275A80' },
  { light: '#F7C4E0', dark: '#7E3A61' },
  { light: '#D3E3A4', dark: '#4C6024' },
];

function createTheme(scheme, { cardShade, raisedShade }) {
  const colors = { ...palettes.fixed, ...palettes[scheme] };
  return {
    scheme,
    colors,
    // `ink` is readable on `ground`; `fill` is the matching hue for rings, bars and edges.
    tones: {
      neutral: { ink: colors.muted, ground: colors.field, fill: colors.outline },
      brand: { ink: colors.brandInk, ground: colors.tint, fill: colors.brand },
      success: { ink: colors.success, ground: colors.successTint, fill: colors.green },
      warning: { ink: colors.warning, ground: colors.warningTint, fill: colors.peach },
      danger: { ink: colors.danger, ground: colors.dangerTint, fill: colors.coral },
      info: { ink: colors.info, ground: colors.infoTint, fill: colors.blue },
    },
    avatarColors: AVATAR_COLORS.map((hue) => hue[scheme]),
    shadow: {
      card: { boxShadow: `0 1px 4px rgba(0, 0, 0, ${cardShade})` },
      raised: { boxShadow: `0 4px 16px rgba(0, 0, 0, ${raisedShade})` },
    },
  };
}

export const THEMES = {
  light: createTheme('light', { cardShade: 0.08, raisedShade: 0.14 }),
  dark: createTheme('dark', { cardShade: 0.3, raisedShade: 0.5 }),
};
