import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Announcement } from '@/components/ui/announcement';
import { Words } from '@/components/ui/words';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/lib/theme';
import { hideToast, useNotices } from '@/store/notices';

const SHOWN_MS = 3000;

export function ToastHost() {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const { toasts } = useStrings();
  const toast = useNotices((state) => state.toast);
  const text = toast ? toasts[toast.message] : '';

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Announcement
      text={text}
      style={{ ...tw`absolute inset-x-5 items-center`, top: top + 56, pointerEvents: 'none' }}
    >
      {toast && (
        <Words
          variant="label"
          color="page"
          testID="toast"
          style={tw`px-4 py-2 rounded-2xl bg-ink text-center`}
        >
          {text}
        </Words>
      )}
    </Announcement>
  );
}
