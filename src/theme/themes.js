import { darkColors, lightColors } from './colors';

/**
 * @typedef {keyof typeof lightColors} ColorName
 * @typedef {{ isDark: boolean, colors: Record<ColorName, string> }} Theme
 */

/** @type {Theme} */
export const lightTheme = { isDark: false, colors: lightColors };

/** @type {Theme} */
export const darkTheme = { isDark: true, colors: darkColors };
