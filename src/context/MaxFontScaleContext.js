import { createContext } from 'react';

export const DEFAULT_MAX_FONT_SCALE = 2;

/** Limits how far the system's text size enlarges each Text below it. */
export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);
