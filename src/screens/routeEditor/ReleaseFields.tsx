import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, SwitchField, TimeField } from '../../components/form';
import { Notice, Text } from '../../components/ui';
import { useServerTime } from '../../hooks/useServerTime';
import { getTimeZoneCity } from '../../utils/format';
import { type ReleaseValues, toReleaseAt } from './releaseForm';

const CLOCK_INTERVAL_MS = 30_000;

export function ReleaseFields({
  control,
  timeZone,
}: {
  control: Control<ReleaseValues>;
  timeZone: string;
}) {
  const { t } = useTranslation('guidance');
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const [isScheduled, date, time] = useWatch({ control, name: ['isScheduled', 'date', 'time'] });
  const releaseAt = toReleaseAt({ isScheduled, date, time }, timeZone);

  return (
    <>
      <SwitchField
        control={control}
        name="isScheduled"
        label={t('editor.release.label')}
        hint={t('editor.release.hint')}
      />
      {releaseAt && (
        <>
          <FieldRow>
            <DateField
              control={control}
              name="date"
              label={t('editor.release.date')}
              minimumDate="2001-01-01"
            />
            <TimeField control={control} name="time" label={t('editor.release.time')} />
          </FieldRow>
          <Text variant="caption" color="textSecondary">
            {t('editor.release.timeZone', { timeZone: getTimeZoneCity(timeZone) })}
          </Text>
          {Date.parse(releaseAt) <= nowMs && <Notice message={t('editor.release.passed')} />}
        </>
      )}
    </>
  );
}
