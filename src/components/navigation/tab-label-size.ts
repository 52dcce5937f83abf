const DEFAULT_FONT_SIZE = 11;
const MAX_FONT_SIZE = 13;
/** An upper bound of the mean character width of a tab title in Inter Medium, in ems. */
const CHARACTER_WIDTH_EM = 0.56;
/** Keeps a label inside the selected tab's rounded highlight. */
const LABEL_INSET = 2;

export interface TabLabelSize {
  fontSize: number;
  maxFontSizeMultiplier: number;
}

/**
 * Returns one size for all `titles`, at which the longest fits its share of `barWidth` at any system
 * font scale. `adjustsFontSizeToFit` alone shrinks only the label that overflows, and only on iOS
 * and Android. Both ignore a `maxFontSizeMultiplier` below 1, so `fontSize` shrinks instead.
 */
export function getTabLabelSize(titles: string[], barWidth: number): TabLabelSize {
  const labelWidth = barWidth / titles.length - 2 * LABEL_INSET;
  const maxTitleLength = Math.max(...titles.map((title) => title.length));
  const maxFontSize = Math.min(labelWidth / (maxTitleLength * CHARACTER_WIDTH_EM), MAX_FONT_SIZE);
  const fontSize = Math.min(DEFAULT_FONT_SIZE, maxFontSize);
  return { fontSize, maxFontSizeMultiplier: maxFontSize / fontSize };
}
