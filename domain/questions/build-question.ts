import { pickOne, shuffle, type Random } from '../random/random';
import type { Format } from '../settings/settings';
import type { Catalog } from '../verbs/catalog';
import type { Verb } from '../verbs/verb';
import { pickDistractors, pickWrongBaabs } from './distractors';
import { kinOf, readingsOf } from './kinship';
import { MATCHED_FORMS, type Facet, type Question, type Step } from './question';

export interface QuestionRequest {
  catalog: Catalog;
  pool: Verb[];
  verb: Verb;
  format: Format;
  /** A verb never answered is asked the easy way round, from its maadi. */
  answeredBefore: boolean;
}

function pickFormat({ format, pool, verb }: QuestionRequest, random: Random): Question['format'] {
  if (format !== 'mixed') return format;
  const spansBaabs = pool.some((other) => other.baabId !== verb.baabId);
  return pickOne(['meaning', 'formMatch', 'choice', ...(spansBaabs ? (['baab'] as const) : [])], random);
}

function pickGiven(format: Question['format'], answeredBefore: boolean, random: Random): Facet {
  if (answeredBefore && format === 'formMatch') return pickOne(MATCHED_FORMS, random);
  if (answeredBefore && format === 'choice') return pickOne(['maadi', 'meaningBn'], random);
  return 'maadi';
}

export function buildQuestion(request: QuestionRequest, random: Random): Question {
  const { catalog, pool, verb, answeredBefore } = request;
  const format = pickFormat(request, random);
  const given = pickGiven(format, answeredBefore, random);
  const readings = readingsOf(catalog, verb, given);

  if (format === 'baab') {
    const options = shuffle([verb.baabId, ...pickWrongBaabs(catalog, verb, readings)], random);
    return { format, given, hint: 'meaningBn', steps: [{ asks: 'baab', options }] };
  }

  const ambiguous = readings.length > 1 && given !== 'meaningBn';
  const hint = !ambiguous ? null : format === 'formMatch' ? 'meaningBn' : 'mudari';
  if (format === 'meaning') return { format, given, hint, steps: [] };

  const kin = kinOf(catalog, readings);
  const facets: readonly Facet[] = format === 'formMatch' ? MATCHED_FORMS : ['maadi', 'meaningBn'];
  const steps = facets
    .filter((facet) => facet !== given)
    .map((asks): Step => {
      const distractors = pickDistractors({ catalog, pool, verb, kin, asks }, random);
      return { asks, options: shuffle([verb, ...distractors], random).map(({ id }) => id) };
    });
  return { format, given, hint, steps };
}
