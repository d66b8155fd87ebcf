import colors from './colors.json';

export type Palette = typeof colors.light;
export type ColorName = keyof Palette;

export const PALETTES: Record<'light' | 'dark', Palette> = colors;

/** A text colour that has a matching background tint. */
export type Tone =
  | 'accent'
  | 'positive'
  | 'negative'
  | 'warning'
  | 'onboard'
  | 'travel'
  | 'home'
  | 'vacation'
  | 'activity'
  | 'muted';

export type TextColor = Tone | 'text' | 'on-accent' | 'background';

// Tailwind finds only complete class names in the source, so these maps spell each one out.
export const TINT_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent-tint',
  positive: 'bg-positive-tint',
  negative: 'bg-negative-tint',
  warning: 'bg-warning-tint',
  onboard: 'bg-onboard-tint',
  travel: 'bg-travel-tint',
  home: 'bg-home-tint',
  vacation: 'bg-vacation-tint',
  activity: 'bg-activity-tint',
  muted: 'bg-surface',
};

export const TEXT_CLASSES: Record<TextColor, string> = {
  accent: 'text-accent',
  positive: 'text-positive',
  negative: 'text-negative',
  warning: 'text-warning',
  onboard: 'text-onboard',
  travel: 'text-travel',
  home: 'text-home',
  vacation: 'text-vacation',
  activity: 'text-activity',
  muted: 'text-muted',
  text: 'text-text',
  'on-accent': 'text-on-accent',
  background: 'text-background',
};

/** The largest font scale for text that is already large or sits in a fixed bar. */
export const LIMITED_FONT_SCALE = 1.3;

export const GUTTER = 24;
