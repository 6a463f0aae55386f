export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { small: 8, field: 14, card: 24, pill: 999 } as const;

export const GUTTER = 16;
export const CARD_GAP = 14;
export const CARD_PADDING = 16;
export const TOUCH_TARGET = 44;
export const MOTION_MS = 180;

/** From this window width, cards stand in two columns and the tab bar at the side. */
export const WIDE_FROM = 740;
export const contentWidth = { reading: 680, dashboard: 1120 } as const;
