/** Data colours mean the same in light and dark. */
export const MARK_COLORS = {
  viirs: '#DC2626',
  onViirs: '#FFFFFF',
  modis: '#FC9E23',
  onModis: '#11181C',
  canada: '#9B59D0',
  /** A shade of `canada` on which white text keeps a contrast of 4.5. */
  canadaDeep: '#8A45C2',
  onCanada: '#FFFFFF',
  perimeterFill: '#9B59D040',
  user: '#1A73E8',
  userHalo: '#1A73E826',
  outline: '#FFFFFF',
} as const;

const light = {
  ...MARK_COLORS,
  background: '#FFFFFF',
  card: '#F1F2F3',
  well: '#E9EBED',
  raised: '#FFFFFF',
  hairline: '#E4E6E9',
  track: '#C4C9CE',
  text: '#11181C',
  muted: '#5F676D',
  accent: '#0A7498',
  onAccent: '#FFFFFF',
  accentTint: '#E6F2F6',
  ringFill: '#0A749814',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerTint: '#FCE8E8',
  caution: '#854A00',
  cautionTint: '#FFF1DC',
  glass: '#FFFFFFF0',
  rim: '#11181C08',
  scrim: '#11181C80',
  shadow: '#11181C29',
  land: '#F1F0E8',
};

export type Palette = Record<keyof typeof light, string>;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...MARK_COLORS,
  background: '#151718',
  card: '#25282A',
  well: '#2E3234',
  raised: '#4A5054',
  hairline: '#303437',
  track: '#555B60',
  text: '#ECEDEE',
  muted: '#9BA1A6',
  accent: '#5CC0E2',
  onAccent: '#0B1F27',
  accentTint: '#1B333C',
  ringFill: '#5CC0E21A',
  danger: '#FF8F8A',
  onDanger: '#2B0B0B',
  dangerTint: '#402022',
  caution: '#FFC070',
  cautionTint: '#3A2C17',
  glass: '#151718F0',
  rim: '#FFFFFF1F',
  scrim: '#000000A6',
  shadow: '#00000066',
  land: '#272B2D',
};

export const PALETTES = { light, dark } satisfies Record<string, Palette>;
export type ColorScheme = keyof typeof PALETTES;

export const FONTS = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const TYPE = {
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
} as const;

/** How far text follows the system's text size. */
export const TEXT_SCALE = {
  /** In a badge or a shared image. */
  none: 1,
  /** Inside a fixed shape, such as a tool or a tab. */
  tight: 1.15,
  /** On whatever cannot scroll away: bars over the map, and a sheet's header and footer. */
  pinned: 1.3,
  full: 2,
} as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { badge: 6, control: 10, card: 12, sheet: 20, pill: 999 } as const;
export const SIZE = {
  touch: 44,
  row: 48,
  tabBar: 58,
  /** Width caps, so that tablets and landscape phones keep readable lines. */
  panel: 480,
  page: 720,
} as const;
