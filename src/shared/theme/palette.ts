const SHARED_COLORS = {
  routeLine: '#1F6BFF',
  accent: '#FFB020',
  hazmatText: '#1A1205',
  hazmatBackground: '#FF9526',
  /** Text and icons on `brand` and `headerBackground`. */
  onBrand: '#FFFFFF',
  onHeaderSecondary: '#BFCCE6',
  headerChipBackground: 'rgba(255, 255, 255, 0.14)',
  backdrop: '#050A14',
};

export const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  brand: '#1557E5',
  brandText: '#1557E5',
  brandBackground: '#E6EEFE',
  headerBackground: '#0F2A5C',
  screenBackground: '#F3F6FA',
  cardBackground: '#FFFFFF',
  chipBackground: '#E8EDF4',
  border: '#DCE3EC',
  /** The edge of a sheet or a control over a map. On a dark map, a shadow alone is invisible. */
  floatingBorder: '#DCE3EC',
  inputBorder: '#8593A8',
  textPrimary: '#14213A',
  textSecondary: '#586780',
  success: '#0F7339',
  successBackground: '#E1F4E8',
  warning: '#815000',
  warningBackground: '#FFF2D6',
  danger: '#B9232B',
  dangerBackground: '#FDEAEB',
  /** Pickup markers, toasts and the maneuver banner. */
  navy: '#0F2A5C',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  brand: '#2A6AF2',
  brandText: '#8DB4FF',
  brandBackground: '#16294D',
  headerBackground: '#101C33',
  screenBackground: '#090E16',
  cardBackground: '#151E2C',
  chipBackground: '#202B3D',
  border: '#273449',
  floatingBorder: '#3D4E69',
  inputBorder: '#6B7C96',
  textPrimary: '#F1F5FA',
  textSecondary: '#9BAAC0',
  success: '#62D691',
  successBackground: '#11301F',
  warning: '#FFCF70',
  warningBackground: '#33270F',
  danger: '#FF9A9F',
  dangerBackground: '#3A171B',
  navy: '#1B3B7D',
};

/** Foreground and background pairs of chips, banners and icon tiles. */
export const TONES = {
  neutral: {foreground: 'textSecondary', background: 'chipBackground'},
  brand: {foreground: 'brandText', background: 'brandBackground'},
  success: {foreground: 'success', background: 'successBackground'},
  warning: {foreground: 'warning', background: 'warningBackground'},
  danger: {foreground: 'danger', background: 'dangerBackground'},
  hazmat: {foreground: 'hazmatText', background: 'hazmatBackground'},
} as const satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof TONES;
