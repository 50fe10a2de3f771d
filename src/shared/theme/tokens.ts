import type {TextStyle} from 'react-native';

// Each name is both the asset's file name (Android) and its PostScript name (iOS).
export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  black: 'Roboto-Black',
};

export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.black, fontSize: 44, lineHeight: 52},
  figure: {fontFamily: FONTS.black, fontSize: 28, lineHeight: 34},
  title: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const RADII = {input: 12, button: 16, listCard: 16, sectionCard: 24, sheet: 28, pill: 999};

export const SIZES = {touchTarget: 44, drivingTouchTarget: 56, input: 52, button: 56};

export const FLOATING_SHADOW = '0 4px 16px rgba(9, 20, 45, 0.2)';
