import { createContext, use } from 'react';

const LIGHT = {
  scheme: 'light' as 'light' | 'dark',
  background: '#F7F3EB',
  card: '#FFFDF8',
  text: '#22292B',
  soft: '#5E6668',
  accent: '#2C5A5E',
  onAccent: '#FFFDF8',
  tint: '#E3ECE8',
  line: '#E2DCCF',
  /** The edge of a control, which unlike a hairline must reach a contrast of 3. */
  edge: '#858C8B',
  danger: '#9A3B32',
  scrim: 'rgba(15, 23, 25, 0.45)',
  hues: {
    clay: '#A5683A',
    ochre: '#A08423',
    iris: '#6B6AA3',
    rose: '#AC5A68',
    moss: '#4F7F4F',
    lake: '#3F7693',
  },
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  scheme: 'dark',
  background: '#0F1719',
  card: '#172225',
  text: '#E9E6DD',
  soft: '#9AA7A8',
  accent: '#9CCBC4',
  onAccent: '#0F1719',
  tint: '#1B2D2F',
  line: '#263437',
  edge: '#667577',
  danger: '#E8A096',
  scrim: 'rgba(0, 0, 0, 0.6)',
  hues: {
    clay: '#D9A273',
    ochre: '#D4BC63',
    iris: '#A9A8DB',
    rose: '#DF98A4',
    moss: '#8DBD8D',
    lake: '#82B5D1',
  },
};

export const PALETTES = { light: LIGHT, dark: DARK };

/** The app sets it from the system; the Timer sets it to dark. */
export const ColorsContext = createContext(LIGHT);

export function useColors(): Colors {
  return use(ColorsContext);
}

export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 40 } as const;
export const RADIUS = 20;
/** The smallest thing that a thumb is asked to hit. */
export const TARGET = 44;

/** The centred column that everything sits in, with the page's side margins. */
export const column = {
  width: '100%',
  maxWidth: 560,
  alignSelf: 'center',
  paddingHorizontal: space.l,
} as const;
