/** Letters of Urdu, Persian and Quranic typing, and those that typists swap, with the letter searched for. */
const SAME_LETTER: Record<string, string> = {
  ا: 'ٱٲٳ',
  ك: 'کڪ',
  ي: 'ىیېےۍ',
  ه: 'ةہھەۃ',
  ن: 'ں',
};
const PLAIN_LETTER = new Map(
  Object.entries(SAME_LETTER).flatMap(([plain, variants]) =>
    [...variants].map((variant) => [variant, plain]),
  ),
);
const VARIANT = new RegExp(`[${[...PLAIN_LETTER.keys()].join('')}]`, 'g');

/** Harakat, Quranic signs, tatweel, invisible marks, verse brackets and spaces. */
const MARKS_AND_SPACING =
  /[\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08ca-\u08ff\u00ad\u034f\u200a-\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufd3e\ufd3f ]/g;

/** Writes out the long vowels that Quranic spelling only marks. Takes decomposed text. */
export const spellOutQuranic = (text: string): string =>
  text
    .replace(/\u0648\u0670/g, 'ا')
    .replace(/([اىیي])\u0670|\u0670([ىیي])(?![\u064b-\u0652])/g, '$1$2')
    .replace(/\u0670/g, 'ا')
    .replace(/[\u06e6\u06e7\u0656]/g, 'ي')
    .replace(/[\u06e5\u0657]/g, 'و')
    .replace(/ء\u064e?ا/g, 'ا');

/** Bare letters, each hamza reduced to the letter that carries it. Takes decomposed text. */
export const foldArabic = (text: string): string =>
  text.replace(MARKS_AND_SPACING, '').replace(VARIANT, (letter) => PLAIN_LETTER.get(letter) ?? letter);

/** As `foldArabic`, with every hamza as alif, since its seat varies between books: يسأل، يسئل، يسـٔل. */
export const foldArabicHamza = (text: string): string =>
  foldArabic(text.replace(/[اوىیيـ]?[\u064b-\u0652]*[\u0654\u0655]|ء/g, 'ا')).replace(/اا+/g, 'ا');
