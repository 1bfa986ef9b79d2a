import { FORMS, withPreposition, type Form, type Verb } from '../verbs/verb';
import { foldArabic, foldArabicHamza, spellOutQuranic } from './fold-arabic';
import { foldBengali } from './fold-bengali';

export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULTS = 100;

export interface Match {
  verb: Verb;
  /** The form that an Arabic query was found in. */
  form: Form;
}

export type SearchResult =
  { kind: 'empty' } | { kind: 'latin' } | { kind: 'found'; matches: Match[]; total: number };

/** A line for each verb, with a tab on both sides of each of its keys. */
export type SearchIndex = Record<'letters' | 'hamzaless' | 'senses', string[]> & { verbs: Verb[] };

const KEY_FORMS: Form[] = [...FORMS, 'masdar', 'maadi'];
const HAMZA = /[ء\u0654\u0655]/;
const ARTICLE = /^ال[\u0652\u0650]?/;

const arabicKeys = (verb: Verb) =>
  [...FORMS.map((form) => verb[form]), verb.masdar.replace(ARTICLE, ''), withPreposition(verb)].join('\t');

/** Folds the whole list as one text, which is several times faster than word by word. */
export function buildSearchIndex(verbs: Verb[]): SearchIndex {
  const asText = (keysOf: (verb: Verb) => string) => verbs.map((verb) => `\t${keysOf(verb)}\t`).join('\n');
  const arabic = asText(arabicKeys).normalize('NFD');
  return {
    verbs,
    letters: foldArabic(arabic).split('\n'),
    hamzaless: foldArabicHamza(arabic).split('\n'),
    senses: foldBengali(asText((verb) => verb.meaningBn).replace(/, /g, '\t')).split('\n'),
  };
}

/** The verbs whose line holds the needle: whole keys first, then prefixes, then the rest. */
function rankedHits(lines: string[], needle: string): { place: number; pattern: string }[] {
  const patterns = [`\t${needle}\t`, `\t${needle}`, needle];
  const ranks = patterns.map((pattern) => ({ pattern, places: [] as number[] }));
  lines.forEach((line, place) => {
    if (line.includes(needle)) ranks.find(({ pattern }) => line.includes(pattern))?.places.push(place);
  });
  return ranks.flatMap(({ pattern, places }) => places.map((place) => ({ place, pattern })));
}

function formAt(line: string, pattern: string): Form {
  const before = line.slice(0, line.indexOf(pattern) + 1);
  return KEY_FORMS[before.split('\t').length - 2] ?? 'maadi';
}

function searchArabic(index: SearchIndex, query: string): SearchResult {
  const decomposed = spellOutQuranic(query.normalize('NFKD'));
  // Marks alone are no query, even those that stand for a letter.
  if (!foldArabic(query.normalize('NFKD'))) return { kind: 'empty' };

  const hitsIn = (lines: string[], needle: string) =>
    rankedHits(lines, needle).map((hit) => ({ ...hit, lines }));
  const hits = hitsIn(index.letters, foldArabic(decomposed));
  const isWhole = (hit?: { pattern: string }) => hit?.pattern.endsWith('\t') ?? false;
  // Hamza seats are ignored only where a hamza was typed, or the letters as typed name no whole form.
  const triesOtherSeats = hits.length <= MAX_RESULTS && (HAMZA.test(decomposed) || !isWhole(hits[0]));
  const loose = triesOtherSeats ? hitsIn(index.hamzaless, foldArabicHamza(decomposed)) : [];
  const seen = new Set<number>();
  const merged = [...loose.filter(isWhole), ...hits, ...loose].filter(
    ({ place }) => !seen.has(place) && seen.add(place),
  );

  const matches = merged.slice(0, MAX_RESULTS).map(({ place, pattern, lines }) => ({
    verb: index.verbs[place] as Verb,
    form: formAt(lines[place] ?? '', pattern),
  }));
  // Typed harakat decide between verbs with the same letters, such as عَلِمَ and عَلَّمَ.
  const typed = query.normalize('NFKC');
  const hasTypedVowels = ({ verb, form }: Match) => Number(verb[form] === typed);
  return {
    kind: 'found',
    matches: matches.sort((a, b) => hasTypedVowels(b) - hasTypedVowels(a)),
    total: merged.length,
  };
}

function searchBengali(index: SearchIndex, query: string): SearchResult {
  const needle = foldBengali(query)
    .replace(/ +/g, ' ')
    .trim()
    .replace(/ ?, ?(?=.)/g, '\t');
  if (!needle) return { kind: 'empty' };
  const hits = rankedHits(index.senses, needle);
  const matches = hits
    .slice(0, MAX_RESULTS)
    .map(({ place }): Match => ({ verb: index.verbs[place] as Verb, form: 'maadi' }));
  return { kind: 'found', matches, total: hits.length };
}

const ARABIC = /[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/;
const BENGALI = /[\u0980-\u09ff]/;

export function searchVerbs(index: SearchIndex, input: string): SearchResult {
  // Not \s, which would turn the zero-width no-break space into a gap.
  const query = input
    .slice(0, MAX_QUERY_LENGTH)
    .replace(/[^\S\ufeff]+/g, ' ')
    .trim();
  if (ARABIC.test(query)) return searchArabic(index, query);
  if (/[a-z]/i.test(query) && !BENGALI.test(query)) return { kind: 'latin' };
  return searchBengali(index, query);
}
