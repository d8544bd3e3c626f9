import { fonts } from './fonts';

export const colors = {
  // `brand` has 2.4:1 on white, so it only draws shapes. Text and its grounds use `brandDark`.
  brand: '#4FB6B8',
  brandDark: '#31787A',
  brandInk: '#286668',
  tint: '#E6F4F4',

  page: '#F7F7F7',
  card: '#FFFFFF',
  field: '#F2F4F7',
  backdrop: '#E4EAEA',
  border: '#E3E6EA',
  outline: '#8A9199',
  scrim: 'rgba(0, 0, 0, 0.4)',
  black: '#000000',
  transparent: 'transparent',

  text: '#333333',
  muted: '#666666',
  inverse: '#FFFFFF',

  danger: '#C92A2A',
  dangerTint: '#FFE5E5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#1B6B43',
  successTint: '#DFF4EA',
  info: '#3049B5',
  infoTint: '#E7ECFF',

  green: '#5FC994',
  peach: '#FFB65C',
  blue: '#5C7CFF',
  coral: '#FF6B6B',
};

// `ink` is readable on `ground`; `fill` is the matching hue for rings, bars and edges.
export const tones = {
  neutral: { ink: colors.muted, ground: colors.field, fill: colors.outline },
  brand: { ink: colors.brandInk, ground: colors.tint, fill: colors.brand },
  success: { ink: colors.success, ground: colors.successTint, fill: colors.green },
  warning: { ink: colors.warning, ground: colors.warningTint, fill: colors.peach },
  danger: { ink: colors.danger, ground: colors.dangerTint, fill: colors.coral },
  info: { ink: colors.info, ground: colors.infoTint, fill: colors.blue },
};

export const avatarColors = [
  '#A8DEDF',
  '#FFD3A0',
  '#BCC8FF',
  '#AFE4C9',
  '#FFC2C2',
  '#DCC5F2',
  '#F5E49A',
  '#B5DCF7',
  '#F7C4E0',
  '#D3E3A4',
];

export const type = {
  title: { ...fonts.regular, fontSize: 26, lineHeight: 33 },
  header: { ...fonts.regular, fontSize: 22, lineHeight: 28 },
  cardTitle: { ...fonts.regular, fontSize: 20, lineHeight: 26 },
  figure: { ...fonts.bold, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
  heading: { ...fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { ...fonts.regular, fontSize: 15, lineHeight: 20 },
  meta: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { ...fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, gap: 10, md: 12, card: 15, lg: 16, xl: 24, xxl: 32 };

export const radius = { card: 8, field: 10, button: 12, dialog: 16, sheet: 20, round: 999 };

export const sizes = { target: 44, field: 50, button: 52, header: 56, column: 480 };

export const shadow = {
  card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.08)' },
  raised: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.14)' },
};
