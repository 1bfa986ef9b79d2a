import { Button } from '@/components/ui/button';
import { useLanguage } from '@/hooks/use-strings';
import { LANGUAGE_NAMES } from '@/lib/strings';
import { changeSettings } from '@/store/settings';

export function LanguageSwitch() {
  const other = useLanguage() === 'en' ? 'bn' : 'en';
  return (
    <Button
      variant="outline"
      size="small"
      label={LANGUAGE_NAMES[other]}
      testID="language-switch"
      onPress={() => changeSettings({ language: other })}
    />
  );
}
