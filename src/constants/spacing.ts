/** In density-independent pixels. `lg` is the margin at the screen edge. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { tag: 8, card: 12, summary: 16, hero: 40, pill: 24 } as const;

export const MIN_TOUCH_SIZE = 48;

/** On a tablet, content stays in a centered column of this width. */
export const MAX_CONTENT_WIDTH = 640;

export const PERMANENT_DRAWER_MIN_WIDTH = 768;
