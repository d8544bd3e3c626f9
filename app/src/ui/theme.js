import { fonts } from './fonts';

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

// The header has one line, so its text grows only this far.
export const HEADER_TEXT_SCALE = 1.15;

export const sizes = { target: 44, field: 50, button: 52, header: 56, column: 480 };
