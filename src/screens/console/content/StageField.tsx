import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStageTitles } from '../../../components/event/useStageTitles';
import { SelectField } from '../../../components/form';
import type { FieldProps } from '../../../components/form/useField';

type StageFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & {
  eventId: string;
};

/** Holds the id of one of the event's stages, or null. */
export function StageField<Values extends FieldValues>({
  eventId,
  ...props
}: StageFieldProps<Values>) {
  const { t } = useTranslation(['content', 'console']);
  const options = Array.from(useStageTitles(eventId), ([value, label]) => ({ value, label }));
  return (
    <SelectField
      {...props}
      label={t('console:fields.stageId')}
      options={options}
      emptyLabel={t('noStage')}
    />
  );
}
