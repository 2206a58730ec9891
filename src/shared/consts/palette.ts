export type Scheme = 'light' | 'dark';

// An accent's other shades are mixed from its fill, which carries white text. Darkened that far,
// orange and gold would be brown, so they carry dark text and name a deep shade for their own.
export const ACCENTS = {
  maroon: { fill: '#8A1538' },
  red: { fill: '#B8141C' },
  orange: { fill: '#FF8A1F', deep: '#A83E00' },
  gold: { fill: '#F5C21B', deep: '#7A5C00' },
  green: { fill: '#14632F' },
  teal: { fill: '#07616A' },
  blue: { fill: '#1150B0' },
  indigo: { fill: '#3F36A8' },
  purple: { fill: '#7523A0' },
  slate: { fill: '#3F4957' },
} as const;

export type AccentId = keyof typeof ACCENTS;

export const ACCENT_IDS = Object.keys(ACCENTS) as [AccentId, ...AccentId[]];

export const DEFAULT_ACCENT: AccentId = 'maroon';

const WHITE = '#FFFFFF';

const NEUTRALS = {
  light: {
    ground: WHITE,
    surface: '#F5F6F8',
    raised: WHITE,
    quiet: '#E7E8EB',
    pressed: '#E4E5E8',
    line: '#EFF0F2',
    outline: '#828387',
    ink: '#1B1B1D',
    muted: '#636366',
    warning: '#8A5A00',
    'warning-soft': '#FFF3DC',
    success: '#14632F',
    'success-soft': '#DDF2E3',
    inverse: '#3C3C3E',
    'on-inverse': WHITE,
  },
  dark: {
    ground: '#121214',
    surface: '#1C1C1E',
    raised: '#2C2C30',
    quiet: '#414146',
    pressed: '#3C3C3E',
    line: '#242427',
    outline: '#828387',
    ink: '#F5F6F8',
    muted: '#B0B1B4',
    warning: '#F8BD34',
    'warning-soft': '#352A10',
    success: '#8FDCA6',
    'success-soft': '#17301F',
    inverse: '#F5F6F8',
    'on-inverse': '#1B1B1D',
  },
};

function mix(from: string, to: string, share: number) {
  const channels = [1, 3, 5].map((at) => {
    const read = (hex: string) => parseInt(hex.slice(at, at + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * share);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function paletteFor(scheme: Scheme, accentId: AccentId) {
  const neutrals = NEUTRALS[scheme];
  const { fill, deep }: { fill: string; deep?: string } = ACCENTS[accentId];
  const isDark = scheme === 'dark';
  const accent = isDark ? mix(fill, neutrals.ground, deep ? 0.05 : 0.12) : fill;
  const onAccent = deep ? NEUTRALS.light.ink : WHITE;
  return {
    ...neutrals,
    scrim: '#00000080',
    danger: '#C4262C',
    'on-danger': WHITE,
    accent,
    'accent-selected': mix(accent, WHITE, deep ? 0.35 : 0.16),
    'accent-soft': mix(
      deep && isDark ? deep : fill,
      isDark ? neutrals.surface : WHITE,
      isDark ? 0.72 : 0.87
    ),
    'accent-ink': isDark ? mix(fill, WHITE, deep ? 0.25 : 0.62) : (deep ?? fill),
    'flag-plate': WHITE,
    'on-accent': onAccent,
    'on-accent-muted': mix(fill, onAccent, 0.88),
  };
}
