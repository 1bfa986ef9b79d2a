import { create } from 'zustand';
import type { StorageTrouble } from '@/lib/storage/record-store';

export type Toast = 'notSaved' | 'notLoaded' | 'leftMistakes' | 'copied' | 'notCopied' | 'progressReset';
export type Warning = Exclude<StorageTrouble, 'notSaved'>;

interface NoticeState {
  /** Wrapped, so that the same message twice restarts its time. */
  toast: { message: Toast } | null;
  warnings: Warning[];
}

export const useNotices = create<NoticeState>(() => ({ toast: null, warnings: [] }));

export const showToast = (message: Toast): void => useNotices.setState({ toast: { message } });

export const hideToast = (): void => useNotices.setState({ toast: null });

export function reportTrouble(trouble: StorageTrouble): void {
  if (trouble === 'notSaved') showToast(trouble);
  else useNotices.setState(({ warnings }) => ({ warnings: [...new Set([...warnings, trouble])] }));
}

export const dismissWarnings = (): void => useNotices.setState({ warnings: [] });
