/** Screen sizes in points. */
export const SCREEN_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 693 },
};
