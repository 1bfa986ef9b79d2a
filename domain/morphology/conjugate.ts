import type { Form } from '@/domain/verbs/verb';

import { withArticle } from './article';
import { amrFrom, nahiFrom } from './commands';
import { mapForms, type BaabId } from './patterns';
import { shapesFor } from './root-classes';
import { PROHIBITION } from './script';
import { lengthen, type Sounds } from './sounds';
import { spell } from './spell';

/** The accepted spellings of each form, the usual one first. A simple baab has none for the masdar. */
export type Conjugation = Record<Form, string[]>;

function fillIn(form: Sounds, root: string): Sounds {
  return form.replace(/[FEML]/g, (slot) =>
    slot === 'L' ? root.slice(-1) : root.charAt('FEM'.indexOf(slot)),
  );
}

/** A vowelless weak letter, or the second of two hamzas, melts into the vowel before: يُوقِنُ، آمَنَ. */
function meltIntoVowels(word: Sounds): Sounds[] {
  const melted = word
    .replace(/([iu])([وي])(?![aiuāīūà]|\2)/g, (_, vowel: string) => lengthen(vowel))
    .replace(/^ء([aiu])ء(?![aiuāīūàء])/, (_, vowel: string) => `ء${lengthen(vowel)}`);
  // After hamzat al-wasl books print it either way: اِئْذَنْ and اِيذَنْ.
  return /^[iu]ء/.test(melted) ? [melted, lengthen(melted.charAt(0)) + melted.slice(2)] : [melted];
}

const write = (word: Sounds): string[] => meltIntoVowels(word).flatMap(spell);

/** Each regular way to conjugate a root in a baab. The root has its real و or ي, and ء for hamza. */
export function conjugate(root: string, baab: BaabId): Conjugation[] {
  return shapesFor(root, baab).map((shape) => {
    const { maadi, mudari, masdars } = mapForms(shape, (form) => fillIn(form, root));
    return {
      maadi: write(maadi),
      mudari: write(mudari),
      masdar: masdars.flatMap(write).map(withArticle),
      amr: write(amrFrom(mudari, baab)),
      nahi: write(nahiFrom(mudari)).map((verb) => PROHIBITION + verb),
    };
  });
}
