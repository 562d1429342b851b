const dark = {
  page: '#1a1917',
  card: '#252422',
  inset: '#33312e',
  /** The chosen segment on an inset track. */
  raised: '#4a4743',
  border: '#3d3b38',
  scrim: '#000000a6',
  ink: '#f0ece8',
  quiet: '#a19c96',
  /** The accent as a fill, under `white`. */
  fill: '#d23c00',
  white: '#ffffff',
  /** The accent as text or a line. */
  accent: '#ff7a33',
  /** The accent as a quiet background. */
  tint: '#35231a',
  good: '#34c76a',
  caution: '#f5a623',
  danger: '#ff7085',
  /** The body map's silhouette and its three fills. */
  figure: '#3d3b38',
  red: '#e5484d',
  amber: '#f0a92e',
  green: '#4c9f6b'
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#f6f3ef',
  card: '#ffffff',
  inset: '#eeeae5',
  raised: '#ffffff',
  border: '#c9c2bb',
  scrim: '#1a151280',
  ink: '#1a1512',
  quiet: '#6b6460',
  fill: '#d23c00',
  white: '#ffffff',
  accent: '#b5300f',
  tint: '#fde9dd',
  good: '#016e2e',
  caution: '#8b5304',
  danger: '#ba022e',
  figure: '#e4dfd9',
  red: '#d6303a',
  amber: '#eba11a',
  green: '#4c9f6b'
};

export const PALETTES = { dark, light };

/** The colours that text and icons can have. */
export type Tone = Extract<
  keyof Palette,
  'ink' | 'quiet' | 'accent' | 'good' | 'caution' | 'danger' | 'white'
>;

/** Only for things that float. */
export const SHADOW = { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)' };
