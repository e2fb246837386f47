import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useGenerateStartListMutation,
  type StartListCreate,
  type StartListRead,
} from '../../../api/generated/endpoints';
import { ChoiceField, SwitchField, TimeField } from '../../../components/form';
import { FormSheet } from '../../../components/form/FormSheet';
import { Notice } from '../../../components/ui';

const INTERVALS_S = [0, 30, 60, 120, 180, 300];

interface StartOrderSheetProps {
  stageId: string;
  startList: StartListRead;
  onClose: () => void;
}

type StartOrderValues = Omit<StartListCreate, 'intervalS'> & { interval: string };

export function StartOrderSheet({ stageId, startList, onClose }: StartOrderSheetProps) {
  const { t } = useTranslation('timing');
  const [generateStartList] = useGenerateStartListMutation();
  const [version] = useState(startList.version);
  const form = useForm<StartOrderValues>({
    defaultValues: {
      order: 'previous_stage',
      firstStartTime: '08:00',
      interval: '120',
      isGroupedByCategory: true,
    },
  });

  const { control } = form;

  function publishStartList({ interval, ...plan }: StartOrderValues) {
    const startListCreate = { ...plan, intervalS: Number(interval), version };
    return generateStartList({ stageId, startListCreate });
  }

  function describeInterval(seconds: number): string {
    if (seconds === 0) return t('startList.massStart');
    return seconds < 60
      ? t('startList.seconds', { seconds })
      : t('startList.minutes', { minutes: seconds / 60 });
  }

  return (
    <FormSheet
      form={form}
      title={t('startList.order.title')}
      submitLabel={t('startList.publish')}
      onSubmit={publishStartList}
      onSuccess={onClose}
      onClose={onClose}
    >
      {startList.rows.length > 0 && <Notice message={t('startList.replaceWarning')} />}
      <ChoiceField
        control={control}
        name="order"
        label={t('startList.order.label')}
        options={(['previous_stage', 'race_number'] as const).map((value) => ({
          value,
          label: t(`startList.order.${value}`),
        }))}
      />
      <TimeField
        control={control}
        name="firstStartTime"
        label={t('startList.firstStart')}
        hint={t('startList.localTime')}
      />
      <ChoiceField
        control={control}
        name="interval"
        label={t('startList.interval')}
        options={INTERVALS_S.map((seconds) => ({
          value: String(seconds),
          label: describeInterval(seconds),
        }))}
      />
      <SwitchField control={control} name="isGroupedByCategory" label={t('startList.grouped')} />
    </FormSheet>
  );
}
