/** Only Android has widgets. */

export type HomeWidgets = typeof import('./androidWidgets');

export const homeWidgets = null as HomeWidgets | null;
