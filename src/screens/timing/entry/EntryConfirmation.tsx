import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ui';
import { useTimeText } from '../useTimeText';
import type { Submission } from './useTimeEntry';

interface EntryConfirmationProps {
  submission: Submission;
  onConfirm: () => void;
  onCancel: () => void;
}

export function EntryConfirmation({ submission, ...handlers }: EntryConfirmationProps) {
  const { t } = useTranslation('timing');
  const getTimeText = useTimeText();
  const { row, isReplacement, isOutlier, typicalMs } = submission;
  const time = getTimeText(row);
  const reasons = [
    isReplacement &&
      (row.authorName && !row.isWaiting
        ? t('entry.confirm.replacesAuthor', { time, author: row.authorName })
        : t('entry.confirm.replaces', { time })),
    isOutlier &&
      (typicalMs
        ? t('entry.confirm.outlier', {
            time: getTimeText({ status: 'finished', timeMs: typicalMs }),
          })
        : t('entry.confirm.implausible')),
  ];

  return (
    <ConfirmDialog
      visible
      title={t('entry.confirm.title', {
        time: getTimeText(submission),
        raceNumber: row.raceNumber,
      })}
      message={reasons.filter(Boolean).join(' ')}
      confirmLabel={t(isReplacement ? 'entry.confirm.replace' : 'entry.confirm.save')}
      cancelLabel={t('entry.confirm.check')}
      {...handlers}
    />
  );
}
