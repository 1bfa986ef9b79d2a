const INVISIBLE = /[\u00ad\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const DOTTED: Record<string, string> = { ড: '\u09dc', ঢ: '\u09dd', য: '\u09df', ব: 'র' };

/** One encoding for each spelling, with one code point a letter so that no match ends inside one. */
export const foldBengali = (text: string): string =>
  text
    .replace(/ত্\u200d/g, 'ৎ')
    .replace(INVISIBLE, '')
    .normalize('NFD')
    // Keyboards let the dot and the chandrabindu come on the wrong side of a vowel sign.
    .replace(/([\u09be-\u09cc\u09d7]+)\u09bc/g, '\u09bc$1')
    .replace(/\u0981([\u09be-\u09cc\u09d7]+)/g, '$1\u0981')
    .replace(/([\u09be\u09d7])\u09c7/g, '\u09c7$1')
    .normalize('NFC')
    .replace(/অ\u09be/g, 'আ')
    .replace(/ত্(?=[কখপফসশ])/g, 'ৎ')
    .replace(/\u09f0/g, 'র')
    .replace(/([ডঢযব])\u09bc/g, (_, letter: string) => DOTTED[letter] ?? letter);
