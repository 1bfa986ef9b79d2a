import type { Language } from '@/domain/settings/settings';
import { bn } from './bn';
import { en, type Strings } from './en';

export type { Strings };

export const STRINGS: Record<Language, Strings> = { en, bn };

/** Each in its own tongue, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', bn: 'বাংলা' };
