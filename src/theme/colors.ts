export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  text: '#000000',
  textSecondary: '#595959',
  textTertiary: '#707070',
  border: '#E6E6E6',
  borderStrong: '#8C8C8C',
  accent: '#B42318',
  accentSurface: '#FCF1EF',
  backdrop: 'rgba(0, 0, 0, 0.46)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#000000',
  surface: '#141414',
  text: '#FFFFFF',
  textSecondary: '#ADADAD',
  textTertiary: '#8F8F8F',
  border: '#262626',
  borderStrong: '#666666',
  accent: '#FF9670',
  accentSurface: '#21110B',
  backdrop: 'rgba(0, 0, 0, 0.56)',
};
