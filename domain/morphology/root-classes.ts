import { isSimple, mapForms, PATTERNS, radicalCount, toSounds, type BaabId, type Pattern } from './patterns';
import { isWeak, lengthen, type Sounds } from './sounds';

/** مَدَّ، يَمُدُّ: the twin radicals merge, and a vowelless fa takes the vowel between them. */
const mergeTwins = (form: Sounds): Sounds => form.replace(/FE([aiu])L/, 'F$1EL').replace(/E[aiu]L/, 'EL');

/** قَالَ، يَقُولُ، إِقَامَة، اِنْقِيَاد */
const hollowOut = (form: Sounds): Sounds =>
  form
    .replace(/aE[aiu]L/, 'āL')
    .replace(/FE([aiu])L/, (_, vowel: string) => `F${lengthen(vowel)}L`)
    .replace('FEāL', toSounds('FāLah'))
    .replace('iEā', toSounds('iyā'));

/** رَمَى، يَرْمِي، يَدْعُو، إِلْقَاء، مُنَادَاة. A weak lam that stays a consonant follows its vowel: رَضِيَ. */
const weakenEnding = (form: Sounds): Sounds =>
  form
    .replace(/aL[au]$/, 'à')
    .replace(/([iu])Lu$/, (_, vowel: string) => lengthen(vowel))
    .replace('āL', 'āء')
    .replace('aLa', 'ā')
    .replace('iL', 'iي')
    .replace('uL', 'uو');

function defective(root: string, baab: BaabId): Pattern {
  const forms = mapForms(PATTERNS[baab], weakenEnding);
  // A final و shows as a tall alif in a three-letter maadi: دَعَا.
  const endsInWaw = baab === 'nasara' || (baab === 'fataha' && root.endsWith('و'));
  if (endsInWaw) return { ...forms, maadi: forms.maadi.replace('à', 'ā') };
  // Only تَفْعِلَة is used, and two ي merge in it: تَرْبِيَة، تَحِيَّة.
  if (baab === 'tafil') {
    return { ...forms, masdars: [toSounds(root.charAt(1) === 'ي' ? 'taFiyyahu' : 'taFEiyahu')] };
  }
  // The damma of تَفَعُّل and its like turns to kasra: التَّمَنِّي.
  return { ...forms, masdars: forms.masdars.map((masdar) => masdar.replace(/ū$/, 'ī')) };
}

const HOLLOWING_BAABS: BaabId[] = ['ifal', 'istifal', 'iftial', 'infial'];
const BAABS_WITH_OWN_SHADDA: BaabId[] = ['tafil', 'tafaul', 'ifilal'];

/** Some hollow verbs of these baabs conjugate as sound ones: عَوِرَ، أَحْوَجَ، اِسْتَجْوَبَ، اِزْدَوَجَ. */
const mayKeepWeakAyn = (ayn: string, baab: BaabId): boolean =>
  baab === 'samia' || baab === 'ifal' || baab === 'istifal' || (baab === 'iftial' && ayn === 'و');

function shapesOfStem(root: string, baab: BaabId): Pattern[] {
  const sound = PATTERNS[baab];
  const ayn = root.charAt(1);
  const lam = root.slice(-1);
  // This comes first because the ayn of a lafif verb stays a consonant: طَوَى.
  if (isWeak(lam) && !sound.maadi.includes('LL')) return [defective(root, baab)];
  if (radicalCount(baab) === 4) return [sound];
  if (ayn === lam && !BAABS_WITH_OWN_SHADDA.includes(baab)) return [mapForms(sound, mergeTwins)];
  if (isWeak(ayn) && (isSimple(baab) || HOLLOWING_BAABS.includes(baab))) {
    const hollow = mapForms(sound, hollowOut);
    return mayKeepWeakAyn(ayn, baab) ? [hollow, sound] : [hollow];
  }
  return [sound];
}

/** What fa and the ت of iftial become together, for each fa that changes them. */
const IFTIAL_CLUSTERS: Record<string, string[]> = {
  و: ['تت'],
  ي: ['تت'],
  ث: ['ثث', 'ثت'],
  د: ['دد'],
  ذ: ['دد', 'ذذ', 'ذد'],
  ز: ['زد'],
  ص: ['صط'],
  ض: ['ضط'],
  ط: ['طط'],
  ظ: ['ظظ', 'ظط', 'طط'],
};

const WAW_DROPPING_BAABS: BaabId[] = ['daraba', 'fataha', 'hasiba'];

function shapesOfOpening(forms: Pattern, fa: string, baab: BaabId): Pattern[] {
  const clusters = baab === 'iftial' ? IFTIAL_CLUSTERS[fa] : undefined;
  if (clusters) {
    return clusters.map((cluster) => mapForms(forms, (form) => form.replace(toSounds('Ft'), cluster)));
  }
  // اِنْمَحَى is also اِمَّحَى.
  if (fa === 'م' && baab === 'infial') {
    return [forms, mapForms(forms, (form) => form.replace(toSounds('nF'), 'FF'))];
  }
  // يَعِدُ، يَضَعُ، يَرِثُ
  if (fa === 'و' && WAW_DROPPING_BAABS.includes(baab)) {
    return [{ ...forms, mudari: forms.mudari.replace('FE', 'E') }];
  }
  return [forms];
}

/** The baab's pattern as this root's class changes it. A few classes have more than one shape. */
export const shapesFor = (root: string, baab: BaabId): Pattern[] =>
  shapesOfStem(root, baab).flatMap((forms) => shapesOfOpening(forms, root.charAt(0), baab));
