import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

/** `savedAt` is when the content below was fetched, in epoch milliseconds. */
export function OfflineBanner({ savedAt }: { savedAt?: number }) {
  const { t } = useTranslation();

  function getMessage() {
    if (savedAt === undefined) return t('offline.banner');
    return isToday(savedAt)
      ? t('offline.bannerWithTime', { time: new Date(savedAt).toLocaleTimeString() })
      : t('offline.bannerWithDate', { dateTime: new Date(savedAt).toLocaleString() });
  }

  return <Banner icon="cloud-offline-outline" message={getMessage()} />;
}
