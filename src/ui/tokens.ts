export interface Colors {
  /** The page. */
  readonly paper: string;
  /** Fields, sheets and panels that lie on the page. */
  readonly surface: string;
  /** Pressed states and empty tracks. */
  readonly wash: string;
  /** Decorative lines. */
  readonly rule: string;
  /** Borders that identify a control, at a contrast of 3:1 or more. */
  readonly outline: string;
  readonly ink: string;
  readonly muted: string;
  readonly accent: string;
  readonly accentWash: string;
  /** A filled control. Dim at night, where a bright area would dazzle. */
  readonly accentFill: string;
  readonly onAccentFill: string;
  readonly danger: string;
  readonly dangerWash: string;
  readonly scrim: string;
}

export const PALETTES: Readonly<Record<'light' | 'dark', Colors>> = {
  light: {
    paper: '#F8F2E4',
    surface: '#FFFBF2',
    wash: '#ECE3CF',
    rule: '#DDD2BA',
    outline: '#8A7F6A',
    ink: '#1C1812',
    muted: '#625948',
    accent: '#1B5244',
    accentWash: '#E0E7D8',
    accentFill: '#1B5244',
    onAccentFill: '#FBF6EA',
    danger: '#962A1E',
    dangerWash: '#F5E0D4',
    scrim: 'rgba(28, 24, 18, 0.45)',
  },
  dark: {
    paper: '#0D0E0C',
    surface: '#181A16',
    wash: '#23261F',
    rule: '#2E3129',
    outline: '#6F705F',
    ink: '#D9D1BE',
    muted: '#9E9884',
    accent: '#8BB8A1',
    accentWash: '#17261F',
    accentFill: '#21463A',
    onAccentFill: '#DCE5D6',
    danger: '#DE9585',
    dangerWash: '#2E1B17',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 6, sheet: 16, round: 999 } as const;
export const PAGE_MARGIN = 20;
export const MIN_TARGET_SIZE = 48;
export const MAX_COLUMN_WIDTH = 640;

/** The centred column that a wide window gets. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
} as const;
