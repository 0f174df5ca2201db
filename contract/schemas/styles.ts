import { z } from 'zod';

export const STYLE_FAMILIES = ['street', 'club', 'studio', 'partner', 'world'] as const;

export const STYLES = {
  'hip-hop': { family: 'street', en: 'Hip-Hop', de: 'Hip-Hop' },
  breaking: { family: 'street', en: 'Breaking', de: 'Breaking' },
  popping: { family: 'street', en: 'Popping', de: 'Popping' },
  locking: { family: 'street', en: 'Locking', de: 'Locking' },
  krump: { family: 'street', en: 'Krump', de: 'Krump' },
  litefeet: { family: 'street', en: 'Litefeet', de: 'Litefeet' },
  dancehall: { family: 'street', en: 'Dancehall', de: 'Dancehall' },
  house: { family: 'club', en: 'House', de: 'House' },
  waacking: { family: 'club', en: 'Waacking', de: 'Waacking' },
  voguing: { family: 'club', en: 'Voguing', de: 'Voguing' },
  shuffle: { family: 'club', en: 'Shuffle', de: 'Shuffle' },
  reggaeton: { family: 'club', en: 'Reggaeton', de: 'Reggaeton' },
  ballet: { family: 'studio', en: 'Ballet', de: 'Ballett' },
  contemporary: { family: 'studio', en: 'Contemporary', de: 'Zeitgenössisch' },
  modern: { family: 'studio', en: 'Modern', de: 'Modern' },
  jazz: { family: 'studio', en: 'Jazz', de: 'Jazz' },
  lyrical: { family: 'studio', en: 'Lyrical', de: 'Lyrical' },
  tap: { family: 'studio', en: 'Tap', de: 'Stepptanz' },
  commercial: { family: 'studio', en: 'Commercial', de: 'Commercial' },
  heels: { family: 'studio', en: 'Heels', de: 'Heels' },
  'k-pop': { family: 'studio', en: 'K-Pop', de: 'K-Pop' },
  musical: { family: 'studio', en: 'Musical Theatre', de: 'Musical' },
  salsa: { family: 'partner', en: 'Salsa', de: 'Salsa' },
  bachata: { family: 'partner', en: 'Bachata', de: 'Bachata' },
  kizomba: { family: 'partner', en: 'Kizomba', de: 'Kizomba' },
  zouk: { family: 'partner', en: 'Zouk', de: 'Zouk' },
  tango: { family: 'partner', en: 'Tango', de: 'Tango' },
  'lindy-hop': { family: 'partner', en: 'Lindy Hop', de: 'Lindy Hop' },
  'west-coast-swing': { family: 'partner', en: 'West Coast Swing', de: 'West Coast Swing' },
  ballroom: { family: 'partner', en: 'Ballroom', de: 'Standardtanz' },
  afro: { family: 'world', en: 'Afro', de: 'Afro' },
  amapiano: { family: 'world', en: 'Amapiano', de: 'Amapiano' },
  bollywood: { family: 'world', en: 'Bollywood', de: 'Bollywood' },
  flamenco: { family: 'world', en: 'Flamenco', de: 'Flamenco' },
  'belly-dance': { family: 'world', en: 'Belly Dance', de: 'Bauchtanz' },
  samba: { family: 'world', en: 'Samba', de: 'Samba' },
} as const satisfies Record<string, { family: (typeof STYLE_FAMILIES)[number]; en: string; de: string }>;

export type StyleId = keyof typeof STYLES;
export const STYLE_IDS = Object.keys(STYLES) as StyleId[];

export const styleId = z.enum(STYLE_IDS);
export const styleIds = z
  .array(styleId)
  .max(STYLE_IDS.length)
  .overwrite((ids) => [...new Set(ids)]);

/** Styles in a query string or a form field: `house,ballet`. */
export const commaSeparatedStyleIds = z
  .string()
  .transform((value) =>
    value
      .split(',')
      .map((part) => part.trim())
      .filter(Boolean),
  )
  .pipe(styleIds);

export const style = z.object({ id: styleId, name: z.string(), family: z.enum(STYLE_FAMILIES) });
export type Style = z.output<typeof style>;
