import list from '@/assets/data/verbs.json';
import { createCatalog } from '@/domain/verbs/catalog';

export { list };

export const catalog = createCatalog(list);

export function verbOf(maadi, mudari?) {
  const verb = list.verbs.find(
    (each) => each.maadi === maadi.normalize() && (!mudari || each.mudari === mudari.normalize()),
  );
  if (!verb) throw new Error(`${maadi} is not in the list`);
  return verb;
}
