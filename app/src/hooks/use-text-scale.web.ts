const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The browser's text size, which React Native for Web always reports as 1. */
export function useTextScale(): number {
  return scale;
}
