import type { VerbList } from '@/domain/verbs/verb';
import { BASE_PATH } from './base-path';

/** A file beside the page, not part of the script, so that the two download side by side. */
export async function loadVerbList(): Promise<VerbList> {
  const response = await fetch(`${BASE_PATH}/verbs.json`);
  return (await response.json()) as VerbList;
}
