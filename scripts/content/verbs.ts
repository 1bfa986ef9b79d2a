import { checkForms, checkMasdarSpelling } from '@/domain/morphology/check-forms';
import { FORMS, stripHarakat, type Baab, type Verb } from '@/domain/verbs/verb';
import { checkBaabIds } from './baabs';
import { csvFilesIn } from './files';
import { checkIds, readTable, readYes, splitList, type ContentFolder, type Problems } from './table';

/** A verb as its own row gives it, before the other tables add to it. */
export type VerbEntry = Omit<Verb, 'lessons' | 'sourceRef' | 'meaningRank' | 'synonymGroups'>;

const MAX_SENSES = 3;
const PREPOSITIONS = ['بِ', 'لِ', 'فِي', 'عَنْ', 'عَلَى', 'إِلَى', 'مِنْ', 'مَعَ'];
const SURAH_COUNT = 114;

function readMeaning(cell: string, where: string, problems: Problems): string {
  const senses = cell.split(/ ?, ?/).filter(Boolean);
  if (!/\p{Script=Bengali}/u.test(cell) || /[a-z]/i.test(cell)) {
    problems.add(where, `the meaning "${cell}" must be in Bengali letters`);
  }
  if (senses.length > MAX_SENSES) problems.add(where, `the meaning has more than ${MAX_SENSES} senses`);
  return senses.join(', ');
}

function checkQuranPlace(cell: string, where: string, problems: Problems): void {
  const surah = Number(/^([1-9]\d*):[1-9]\d{0,2}$/.exec(cell)?.[1]);
  if (surah <= SURAH_COUNT) return;
  problems.add(where, `quran is "${cell}", not a surah:ayah such as 2:8. Format the column as text`);
}

const unlessEmpty = (items: string[]) => (items.length > 0 ? items : undefined);

export function readVerbs(folder: ContentFolder, baabs: Baab[]): VerbEntry[] {
  const { problems } = folder;
  const irregulars = readTable(folder, 'irregulars.csv', {
    required: ['verb', 'form', 'spelling', 'reason'],
  });
  const rows = csvFilesIn(folder, 'verbs').flatMap((file) =>
    readTable(folder, file, {
      required: ['id', 'baab', ...FORMS, 'meaning'],
      optional: ['preposition', 'otherBaabs', 'otherMasdars', 'rareCommand', 'quran', 'note'],
    }),
  );
  checkIds(rows, problems);

  const firstUse = new Map<string, string>();
  return rows.map((row) => {
    const { id, where, maadi, mudari, masdar, amr, nahi } = row;
    const otherBaabIds = splitList(row.otherBaabs);
    const otherMasdars = splitList(row.otherMasdars);
    const forms = { baabId: row.baab, maadi, mudari, masdar, amr, nahi };
    checkBaabIds([row.baab, ...otherBaabIds], baabs, where, problems);

    const reading = `${maadi} ${mudari}`;
    if (firstUse.has(reading)) problems.add(where, `${reading} is already in ${firstUse.get(reading)}`);
    else firstUse.set(reading, where);

    const { root, faults } = checkForms(forms);
    for (const { form, problem, expected } of faults) {
      if (
        irregulars.some((known) => known.verb === id && known.form === form && known.spelling === row[form])
      )
        continue;
      problems.add(where, `${form} ${row[form]}: ${problem}${expected ? ` Expected: ${expected}` : ''}`);
    }
    for (const other of otherMasdars) {
      const problem = checkMasdarSpelling(other);
      if (problem) problems.add(where, `otherMasdars ${other}: ${problem}`);
    }
    if (row.preposition && !PREPOSITIONS.includes(row.preposition)) {
      problems.add(where, `the preposition "${row.preposition}" is not one of ${PREPOSITIONS.join(' ')}`);
    }
    if (row.quran) checkQuranPlace(row.quran, where, problems);

    return {
      id,
      ...forms,
      meaningBn: readMeaning(row.meaning, where, problems),
      maadiPlain: stripHarakat(maadi),
      root,
      preposition: row.preposition || undefined,
      otherBaabIds: unlessEmpty(otherBaabIds),
      otherMasdars: unlessEmpty(otherMasdars),
      rareCommand: readYes(row, 'rareCommand', problems) || undefined,
      quran: row.quran || undefined,
      noteBn: row.note || undefined,
    };
  });
}
