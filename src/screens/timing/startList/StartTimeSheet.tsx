import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useSetStartTimeMutation,
  type StartListRead,
  type TimingSheetRow,
} from '../../../api/generated/endpoints';
import { FieldRow, NumberField, TimeField } from '../../../components/form';
import { Button, Notice, Sheet } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { joinDetails } from '../../../utils/format';
import { formatTimeDigits, toClockDigits } from '../../../utils/timeEntry';

export type Starter = Pick<TimingSheetRow, 'competitorId' | 'raceNumber' | 'name' | 'startAt'>;

interface StartTimeSheetProps {
  stageId: string;
  startList: StartListRead;
  starter: Starter;
  onClose: () => void;
}

export function StartTimeSheet({ stageId, startList, starter, onClose }: StartTimeSheetProps) {
  const { t } = useTranslation('timing');
  const [setStartTime, { isLoading, error }] = useSetStartTimeMutation();
  const [version] = useState(startList.version);
  // A competitor who is being added starts from the last time on the list.
  const startAt = starter.startAt ?? startList.rows.at(-1)?.startAt ?? 0;
  const clock = formatTimeDigits(toClockDigits(startAt, startList.timeZone));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        time: z.string(),
        seconds: z.number().max(59, t('startList.invalidSeconds')).nullable(),
      }),
    ),
    defaultValues: { time: clock.slice(0, 5), seconds: Number(clock.slice(6)) },
  });

  async function saveStartTime(startTime: string | null) {
    const { competitorId } = starter;
    const startTimeWrite = { startTime, version };
    if ((await setStartTime({ stageId, competitorId, startTimeWrite })).data) onClose();
  }

  const submitTime = handleSubmit(({ time, seconds }) =>
    saveStartTime(`${time}:${String(seconds ?? 0).padStart(2, '0')}`),
  );

  return (
    <Sheet
      visible
      title={joinDetails(`#${starter.raceNumber}`, starter.name)}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button label={t('startList.saveTime')} isLoading={isLoading} onPress={submitTime} />
          {starter.startAt && (
            <Button
              variant="dangerOutline"
              label={t('startList.remove')}
              disabled={isLoading}
              onPress={() => void saveStartTime(null)}
            />
          )}
        </>
      }
    >
      <FieldRow>
        <TimeField control={control} name="time" label={t('startList.startTime')} />
        <NumberField control={control} name="seconds" label={t('seconds')} maxLength={2} />
      </FieldRow>
    </Sheet>
  );
}
