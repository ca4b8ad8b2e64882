/** Each widget, by its name in app.config.ts, with the address that a tap on it opens. */
export const WIDGET_LINKS = { Today: 'focusplanner://plans', Counter: 'focusplanner://counters' } as const;

export type WidgetName = keyof typeof WIDGET_LINKS;
export const WIDGET_NAMES = Object.keys(WIDGET_LINKS) as WidgetName[];

export const SESSION_LINK = 'focusplanner://timer';
