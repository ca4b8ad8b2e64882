import { type Scheme, THEMES } from '@/constants/theme';

export const WIDGET_STYLES = ['plain', 'indigo', 'paper'] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

export const FREE_WIDGET_STYLE: WidgetStyle = 'plain';

/** A lapsed or unknown choice shows as the free style. */
export const widgetStyleFor = (stored: string, premium: boolean): WidgetStyle =>
  WIDGET_STYLES.find((style) => premium && style === stored) ?? FREE_WIDGET_STYLE;

export type Palette = Record<'background' | 'text' | 'muted' | 'accent', string>;

function plain(scheme: Scheme): Palette {
  const { surface, ink } = THEMES[scheme];
  return { background: surface, text: ink.text, muted: ink.muted, accent: ink.accent };
}

export const WIDGET_PALETTES: Record<WidgetStyle, Record<Scheme, Palette>> = {
  plain: { light: plain('light'), dark: plain('dark') },
  indigo: {
    light: { background: '#4338CA', text: '#FFFFFF', muted: '#D4DBFF', accent: '#FDE68A' },
    dark: { background: '#27236B', text: '#FFFFFF', muted: '#C7D2FE', accent: '#FDE68A' },
  },
  paper: {
    light: { background: '#FBF3E2', text: '#3B2F1E', muted: '#6B5A40', accent: '#9A3412' },
    dark: { background: '#2B251C', text: '#F5EBD7', muted: '#C2B398', accent: '#FDBA74' },
  },
};
