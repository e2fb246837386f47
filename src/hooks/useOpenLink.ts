import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showErrorToast } from '../components/feedback/toast';
import { isWebOrMailUrl } from '../utils/links';

/** Opens a link from an organizer's text or document. Only web and mail links open. */
export function useOpenLink() {
  const { t } = useTranslation('content');
  return useCallback(
    (url: string) => {
      if (!isWebOrMailUrl(url)) return;
      Linking.openURL(url).catch(() => showErrorToast(t('richText.linkFailed')));
    },
    [t],
  );
}
