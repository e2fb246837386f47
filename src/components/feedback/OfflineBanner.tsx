import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';

interface OfflineBannerProps {
  /** When the content below was fetched, in epoch milliseconds. */
  savedAt?: number;
  /** Replaces the default text, which gives `savedAt`. */
  message?: string;
}

export function OfflineBanner({ savedAt, message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const format = useFormatters();

  function getMessage() {
    if (savedAt === undefined) return t('offline.banner');
    return isToday(savedAt)
      ? t('offline.bannerWithTime', { time: format.clockTime(savedAt) })
      : t('offline.bannerWithDate', { dateTime: format.dateTime(savedAt) });
  }

  return <Banner icon="cloud-offline-outline" message={message ?? getMessage()} />;
}
