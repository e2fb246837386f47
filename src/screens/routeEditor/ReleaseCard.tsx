import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField, FieldRow, SwitchField, TimeField } from '../../components/form';
import { Card, Text } from '../../components/ui';
import { spacing } from '../../theme';
import type { ReleaseValues } from './releaseForm';

export function ReleaseCard({
  control,
  timeZone,
}: {
  control: Control<ReleaseValues>;
  timeZone: string;
}) {
  const { t } = useTranslation('guidance');
  const isScheduled = useWatch({ control, name: 'isScheduled' });

  return (
    <Card style={styles.card}>
      <SwitchField
        control={control}
        name="isScheduled"
        label={t('editor.release.label')}
        hint={t('editor.release.hint')}
      />
      {isScheduled && (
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
            {t('editor.release.timeZone', { timeZone: timeZone.replace(/_/g, ' ') })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
