export type Tone = 'action' | 'good' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  text: string;
  secondary: string;
  placeholder: string;
  border: string;
  divider: string;
  /** Progress, focus and the map. Too light for text. */
  accent: string;
  header: string;
  onHeader: string;
  /** Text on a control that is filled with a tone's ink. */
  onInk: string;
  backdrop: string;
  shadow: string;
  /** Each ink has a contrast of 4.5 or more on its tint, the card and the page. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

export const lightPalette: Palette = {
  dark: false,
  page: '#f5f5f5',
  card: '#ffffff',
  text: '#262626',
  secondary: '#595959',
  placeholder: '#737373',
  border: '#d9d9d9',
  divider: '#f0f0f0',
  accent: '#1677ff',
  header: '#0958d9',
  onHeader: '#ffffff',
  onInk: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: '0 1px 4px rgba(0, 0, 0, 0.08)',
  tones: {
    action: { ink: '#0958d9', tint: '#e6f4ff' },
    good: { ink: '#237804', tint: '#f6ffed' },
    warning: { ink: '#874d00', tint: '#fffbe6' },
    danger: { ink: '#cf1322', tint: '#fff1f0' },
    neutral: { ink: '#595959', tint: '#f0f0f0' },
  },
};

export const darkPalette: Palette = {
  dark: true,
  page: '#000000',
  card: '#1f1f1f',
  text: '#ffffff',
  secondary: '#a6a6a6',
  placeholder: '#8c8c8c',
  border: '#434343',
  divider: '#303030',
  accent: '#177ddc',
  header: '#15395b',
  onHeader: '#ffffff',
  onInk: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 1px 4px rgba(0, 0, 0, 0.08)',
  tones: {
    action: { ink: '#3c9ae8', tint: '#111d2c' },
    good: { ink: '#6abe39', tint: '#162312' },
    warning: { ink: '#e8b339', tint: '#2b2111' },
    danger: { ink: '#f37370', tint: '#2a1215' },
    neutral: { ink: '#a6a6a6', tint: '#303030' },
  },
};
