import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;
export type ColorScheme = 'light' | 'dark';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const DURATION_MS = { short: 180, medium: 260, long: 380 } as const;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 1.4;

export const SHADOW = {
  small: '0 2px 6px rgba(15, 23, 42, 0.06)',
  medium: '0 6px 14px rgba(15, 23, 42, 0.08)',
  large: '0 10px 24px rgba(15, 23, 42, 0.12)',
} as const;

export const TYPOGRAPHY = {
  jumbo: { fontFamily: 'Inter-Bold', fontSize: 46, lineHeight: 54, letterSpacing: -1.2 },
  display: { fontFamily: 'Inter-Bold', fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: 'Inter-Bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  key: { fontFamily: 'Inter-Medium', fontSize: 24, lineHeight: 30 },
  headline: { fontFamily: 'Inter-Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subtitle: { fontFamily: 'Inter-SemiBold', fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Inter-SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** Colours on an accent gradient, the same in both schemes. */
const ON_ACCENT_COLORS = {
  onAccent: '#FFFFFF',
  onAccentMuted: 'rgba(255, 255, 255, 0.92)',
  onAccentSurface: 'rgba(8, 15, 40, 0.24)',
};

const LIGHT_COLORS = {
  ...ON_ACCENT_COLORS,
  page: '#F5F7FB',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  track: '#E8EDF4',
  thumb: '#FFFFFF',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5B6B82',
  border: '#E2E8F0',
  strongBorder: '#CBD5E1',
  neutral: '#475569',
  neutralTint: '#EBF0F6',
  positive: '#15803D',
  positiveTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  negative: '#B91C1C',
  negativeTint: '#FEE2E2',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...ON_ACCENT_COLORS,
  page: '#0B1120',
  card: '#151C2C',
  inset: '#1E2740',
  track: '#1E2740',
  thumb: '#334155',
  text: '#F1F5F9',
  secondary: '#CBD5E1',
  muted: '#94A3B8',
  border: '#26304A',
  strongBorder: '#334155',
  neutral: '#CBD5E1',
  neutralTint: '#1E2740',
  positive: '#22C55E',
  positiveTint: '#14331F',
  warning: '#F59E0B',
  warningTint: '#3A2A08',
  negative: '#F87171',
  negativeTint: '#3B1416',
};

/** `fill` carries white text; `shade` and `deep` are 15% and 40% darker and end the gradients. */
export const ACCENTS = {
  blue: {
    fill: '#2563EB',
    shade: '#1F54C8',
    deep: '#163B8D',
    light: { accent: '#2563EB', accentTint: '#EDF3FF' },
    dark: { accent: '#8AB4FF', accentTint: '#172A54' },
  },
  violet: {
    fill: '#6D28D9',
    shade: '#5D22B8',
    deep: '#411882',
    light: { accent: '#6D28D9', accentTint: '#F0EAFE' },
    dark: { accent: '#C4B5FD', accentTint: '#2C1F57' },
  },
  teal: {
    fill: '#0F766E',
    shade: '#0D645E',
    deep: '#094742',
    light: { accent: '#0F766E', accentTint: '#DDF6F1' },
    dark: { accent: '#5EEAD4', accentTint: '#0F3536' },
  },
} as const;
export type AccentName = keyof typeof ACCENTS;

export const BRAND_GRADIENT = ['#1F54C8', '#0F2A6B'] as const;

/** A tone names a text colour and, with the suffix `Tint`, the background that it is legible on. */
export type Tone = 'accent' | 'positive' | 'warning' | 'negative' | 'neutral';
export type ColorName = keyof typeof LIGHT_COLORS | 'accent' | 'accentTint' | 'accentFill';

/** Series colours after the first, which is the accent. The last one suits a remainder such as "Other". */
const CHART_COLORS = ['#F59E0B', '#22C55E', '#EC4899', '#06B6D4', '#94A3B8'];

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  chartColors: string[];
  gradients: Record<'button' | 'hero', [string, string]>;
}

export function createTheme(scheme: ColorScheme, accentName: AccentName): Theme {
  const accent = ACCENTS[accentName];
  return {
    scheme,
    colors: {
      ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
      ...accent[scheme],
      accentFill: accent.fill,
    },
    chartColors: [accent[scheme].accent, ...CHART_COLORS],
    gradients: { button: [accent.fill, accent.shade], hero: [accent.fill, accent.deep] },
  };
}
