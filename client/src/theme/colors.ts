import palette from './palette.json';

export type Scheme = 'light' | 'dark';
export type ColorToken = keyof typeof palette;
export type Colors = Record<ColorToken, string>;

function colorsOf(scheme: Scheme): Colors {
  return Object.fromEntries(Object.entries(palette).map(([token, values]) => [token, values[scheme]])) as Colors;
}

export const COLORS: Record<Scheme, Colors> = { light: colorsOf('light'), dark: colorsOf('dark') };
