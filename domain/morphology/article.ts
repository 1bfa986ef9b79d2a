import { KASRA, SHADDA, SUKUN } from './script';

const SUN_LETTERS = 'تثدذرزسشصضطظلن';

export function withArticle(noun: string): string {
  const first = noun.charAt(0);
  // Hamzat al-wasl falls silent and the lam takes its kasra: الِاسْتِغْفَارُ.
  if (first === 'ا') return `ال${KASRA}ا${noun.slice(2)}`;
  if (SUN_LETTERS.includes(first)) return `ال${noun.slice(0, 2)}${SHADDA}${noun.slice(2)}`;
  return `ال${SUKUN}${noun}`;
}

/** The noun as it stands alone, however the article was vocalised. Null when there is no article. */
export function withoutArticle(word: string): string | null {
  const noun = /^ا[\u064e-\u0652]*ل[\u064e-\u0652]*([^\u064e-\u0652].*)$/.exec(word)?.[1];
  if (!noun) return null;
  return noun.replace(/^ا[\u064e-\u0652]*/, `ا${KASRA}`).replace(/^(.[\u064e-\u0650]?)\u0651/, '$1');
}
