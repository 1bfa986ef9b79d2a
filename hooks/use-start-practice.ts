import { useCallback } from 'react';
import { isResumable } from '@/domain/session/session';
import type { Mode } from '@/domain/settings/settings';
import type { Verb } from '@/domain/verbs/verb';
import { ask } from '@/store/dialog';
import { startPractice } from '@/store/practice';
import { useSession } from '@/store/session';
import { useNavigate } from './use-navigate';
import { useStrings } from './use-strings';

/** Starts a session on these verbs, asking first if that would end an unfinished one. */
export function useStartPractice(
  opening: 'navigate' | 'replace' = 'navigate',
): (verbs: Verb[], mode: Mode) => void {
  const { navigation } = useNavigate();
  const { home } = useStrings();
  return useCallback(
    (verbs, mode) => {
      // The second half of a double tap arrives after the session has opened.
      if (!navigation.isFocused()) return;
      const run = () => {
        startPractice(verbs, mode);
        navigation[opening]('Session');
      };
      if (!isResumable(useSession.getState().session, new Date())) return run();
      ask({
        title: home.replaceTitle,
        body: home.replaceBody,
        actions: [{ label: home.replace, testID: 'confirm', variant: 'primary', run }],
      });
    },
    [navigation, opening, home],
  );
}
