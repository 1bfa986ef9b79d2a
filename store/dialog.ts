import { create } from 'zustand';

export interface DialogAction {
  label: string;
  testID: string;
  variant: 'primary' | 'outline' | 'danger';
  run: () => void;
}

export interface DialogRequest {
  title: string;
  body: string;
  /** Cancel is always added. */
  actions: DialogAction[];
}

export const useDialog = create<{ request: DialogRequest | null }>(() => ({ request: null }));

export const ask = (request: DialogRequest): void => useDialog.setState({ request });

export const closeDialog = (): void => useDialog.setState({ request: null });
