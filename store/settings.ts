import { create } from 'zustand';
import { bookOf, WHOLE_LIST } from '@/domain/lessons/scope';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import { SETTINGS_KEY } from '@/lib/storage/keys';
import type { Change } from '@/lib/storage/record-store';
import type { Table } from '@/lib/storage/table-format';
import { catalog } from './catalog';
import { save } from './saving';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export function receiveSettings(table: Table): void {
  const settings: Settings = { ...DEFAULT_SETTINGS, ...Object.fromEntries(table) };
  const bookIsGone = settings.scope.kind === 'book' && !bookOf(catalog(), settings.scope);
  useSettings.setState(bookIsGone ? { ...settings, scope: WHOLE_LIST } : settings, true);
}

export function putSettings(changed: Partial<Settings>): Change[] {
  useSettings.setState(changed);
  return Object.entries(changed).map(([name, value]) => [SETTINGS_KEY, name, value]);
}

export const changeSettings = (changed: Partial<Settings>): void => save(putSettings(changed));

export function toggleBaab(baabId: string): void {
  const off = useSettings.getState().disabledBaabIds;
  changeSettings({
    disabledBaabIds: off.includes(baabId) ? off.filter((id) => id !== baabId) : [...off, baabId],
  });
}
