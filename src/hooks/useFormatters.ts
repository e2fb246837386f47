import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLanguage } from '../i18n/languages';
import { createFormatters, type Formatters } from '../utils/format';
import { useSettings } from './useSettings';

/** Returns formatters for the current language and the user's unit setting. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation('ui');
  const { units } = useSettings();
  const language = selectLanguage([{ languageCode: i18n.language }]);
  return useMemo(() => createFormatters({ language, units, t }), [language, units, t]);
}
