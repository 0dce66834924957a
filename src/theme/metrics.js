export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const MOTION_DURATION_MS = 200;

export const radii = { field: 12, button: 14, card: 18, sheet: 28, round: 999 };
