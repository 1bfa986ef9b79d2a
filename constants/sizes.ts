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

/** The least height of screen that has room for each of these in a session. */
export const SESSION_HEIGHTS = {
  s: { fullSizePrompt: 600, teachingAndOptions: 622, teachingAndPrompt: 780 },
  m: { fullSizePrompt: 600, teachingAndOptions: 634, teachingAndPrompt: 800 },
  l: { fullSizePrompt: 600, teachingAndOptions: 764, teachingAndPrompt: Infinity },
};
