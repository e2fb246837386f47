import type { TFunction } from 'i18next';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import {
  useGetEventQuery,
  useGetPointsTableQuery,
  useSavePointsTableMutation,
  type PointsTableRead,
} from '../../api/generated/endpoints';
import { FieldError, FieldFrame, NumberField } from '../../components/form';
import { Button, Chip, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { EditorLoader } from '../console/editing/EditorLoader';
import { EditorScreen } from '../console/editing/EditorScreen';
import { useEditor } from '../console/editing/useEditor';

const MAX_SCORING_RANKS = 100;

function createPointsSchema(t: TFunction<'timing'>) {
  const rankPoints = z
    .number()
    .nullable()
    .pipe(z.number({ message: t('points.required') }));
  return z.object({
    points: z.array(rankPoints).superRefine((points, context) =>
      points.forEach((value, index) => {
        if (value <= (points[index - 1] ?? value)) return;
        context.addIssue({ code: 'custom', path: [index], message: t('points.tooHigh') });
      }),
    ),
  });
}

export function PointsTableScreen({ route }: RootScreenProps<'PointsTable'>) {
  const { t } = useTranslation('timing');
  const { eventId } = route.params;
  const query = useGetPointsTableQuery({ eventId });
  return (
    <EditorLoader title={t('points.title')} query={query}>
      {(table) => <PointsTableForm eventId={eventId} table={table} />}
    </EditorLoader>
  );
}

function PointsTableForm({ eventId, table }: { eventId: string; table: PointsTableRead }) {
  const { t } = useTranslation('timing');
  const format = useFormatters();
  const event = useGetEventQuery({ eventId }).currentData;
  const [savePointsTable] = useSavePointsTableMutation();
  const { version } = table;
  const { editor, form, control } = useEditor({
    schema: createPointsSchema(t),
    savedValues: { points: table.points },
    version,
    save: ({ points }) =>
      savePointsTable({ eventId, pointsTableWrite: { points, version } }).unwrap(),
  });
  const points = useWatch({ control, name: 'points' });
  const { errors } = useFormState({ control });
  const errorMessage = points.map((_, index) => errors.points?.[index]?.message).find(Boolean);
  const presets = [...table.presets, { key: 'none' as const, points: [] }];

  function replacePoints(nextPoints: typeof points) {
    form.reset({ points: nextPoints }, { keepDefaultValues: true });
  }

  return (
    <EditorScreen editor={editor} title={t('points.title')} subtitle={event?.name}>
      <Text color="textSecondary">{t('points.explanation')}</Text>
      <FieldFrame label={t('points.preset')}>
        <View style={styles.presets}>
          {presets.map((preset) => (
            <Chip
              key={preset.key}
              label={t(`points.presets.${preset.key}`)}
              selected={preset.points.join() === points.join()}
              onPress={() => replacePoints(preset.points)}
            />
          ))}
        </View>
      </FieldFrame>
      {errorMessage && <FieldError message={errorMessage} />}
      <View style={styles.grid}>
        {points.map((_, index) => (
          <View key={index} style={styles.cell}>
            <NumberField
              control={control}
              name={`points.${index}`}
              label={format.ordinal(index + 1)}
              maxLength={4}
              isErrorTextHidden
            />
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('points.removeRank')}
          disabled={points.length === 0}
          onPress={() => replacePoints(points.slice(0, -1))}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('points.addRank')}
          disabled={points.length >= MAX_SCORING_RANKS}
          onPress={() => replacePoints([...points, null])}
          style={styles.action}
        />
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
