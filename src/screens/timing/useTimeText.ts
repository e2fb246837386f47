import { useTranslation } from 'react-i18next';

import type { TimeStatus } from '../../api/generated/endpoints';
import { formatDuration, getFractionDigits } from '../../utils/format';

interface TimeValues {
  status: TimeStatus | null;
  timeMs: number | null;
}

/** Returns a function that shows a stage time exactly: `1:02:03.4`, `DNF`, or a dash for none. */
export function useTimeText(): (values: TimeValues) => string {
  const { t } = useTranslation('results');
  return ({ status, timeMs }) =>
    timeMs === null
      ? t(`statusCode.${status ?? 'pending'}`)
      : formatDuration(timeMs, getFractionDigits([timeMs]));
}
