export const ARABIC_SIZES = {
  s: { small: 22, medium: 24, large: 30, prompt: 40 },
  m: { small: 24, medium: 27, large: 34, prompt: 48 },
  l: { small: 28, medium: 32, large: 40, prompt: 56 },
};

export type ArabicSizes = (typeof ARABIC_SIZES)['m'];

/** Less than this clips Scheherazade's stacked harakat. */
export const ARABIC_LINE_HEIGHT = 2;
export const TEXT_LINE_HEIGHT = 1.5;

export const COLUMN_WIDTH = 640;

/** The least heights at which a wrong answer's teaching fits over four options, and under the prompt too. */
export const SESSION_HEIGHTS = {
  s: { snug: 622, roomy: 780 },
  m: { snug: 634, roomy: 800 },
  l: { snug: 764, roomy: Infinity },
};
