import type { Language } from '@/domain/settings/settings';
import { DEVICE_LANGUAGE } from '@/lib/device-language';
import { STRINGS, type Strings } from '@/lib/strings';
import { useSettings } from '@/store/settings';

export const useLanguage = (): Language =>
  useSettings(({ language }) => (language === 'device' ? DEVICE_LANGUAGE : language));

export const useStrings = (): Strings => STRINGS[useLanguage()];
