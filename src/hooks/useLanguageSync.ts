import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { i18n } from '../i18n/i18n';
import { selectLanguage } from '../i18n/languages';

/** Follows a change of the phone's language, which Android applies without restarting the app. */
export function useLanguageSync(): void {
  const language = selectLanguage(useLocales());

  useEffect(() => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }, [language]);
}
