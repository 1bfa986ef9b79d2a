import { createCatalog, type Catalog } from '@/domain/verbs/catalog';
import type { VerbList } from '@/domain/verbs/verb';

let current = createCatalog({ dataVersion: 0, baabs: [], books: [], verbs: [] });

/** Set once at launch, before any screen is drawn, so nothing needs to subscribe to it. */
export const catalog = (): Catalog => current;

export function installVerbList(list: VerbList): void {
  current = createCatalog(list);
}
