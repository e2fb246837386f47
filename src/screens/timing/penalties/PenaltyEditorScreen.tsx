import type { TFunction } from 'i18next';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import {
  useCreatePenaltyMutation,
  useGetCompetitorQuery,
  type CompetitorRead,
} from '../../../api/generated/endpoints';
import { ChoiceField, FieldError, NumberField, TextField } from '../../../components/form';
import { Chip } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { EditorLoader } from '../../console/editing/EditorLoader';
import { EditorScreen } from '../../console/editing/EditorScreen';
import { useEditor } from '../../console/editing/useEditor';

const MAX_REASON_LENGTH = 120;
const COMMON_REASONS = ['waypoint', 'speeding', 'lateness', 'assistance'] as const;

function createPenaltySchema(t: TFunction<'timing'>) {
  const part = z.number().nullable();
  return z
    .object({
      kind: z.enum(['penalty', 'credit']),
      hours: part,
      minutes: part,
      seconds: part,
      reason: z.string().trim().min(1, t('penalty.reasonRequired')),
    })
    .refine(({ hours, minutes, seconds }) => hours || minutes || seconds, {
      path: ['minutes'],
      message: t('penalty.durationRequired'),
    });
}

type PenaltyValues = z.input<ReturnType<typeof createPenaltySchema>>;

const emptyValues: PenaltyValues = {
  kind: 'penalty',
  hours: null,
  minutes: null,
  seconds: null,
  reason: '',
};

function computeDurationMs({ kind, hours, minutes, seconds }: PenaltyValues): number {
  const totalSeconds = (hours ?? 0) * 3600 + (minutes ?? 0) * 60 + (seconds ?? 0);
  return Math.round(totalSeconds * 1000) * (kind === 'credit' ? -1 : 1);
}

export function PenaltyEditorScreen({ route }: RootScreenProps<'PenaltyEditor'>) {
  const { t } = useTranslation('timing');
  const { competitorId, ...params } = route.params;
  const query = useGetCompetitorQuery({ competitorId });
  return (
    <EditorLoader title={t('penalty.add')} query={query}>
      {(competitor) => <PenaltyForm competitor={competitor} {...params} />}
    </EditorLoader>
  );
}

interface PenaltyFormProps {
  competitor: CompetitorRead;
  stageId: string;
  penaltyId?: string;
  reason?: string;
}

function PenaltyForm({
  competitor,
  stageId,
  penaltyId,
  reason: initialReason = '',
}: PenaltyFormProps) {
  const { t } = useTranslation('timing');
  const [createPenalty] = useCreatePenaltyMutation();
  const { editor, form, control } = useEditor({
    schema: createPenaltySchema(t),
    savedValues: { ...emptyValues, reason: initialReason },
    version: undefined,
    save: (values, newId) => {
      const id = penaltyId ?? newId;
      const durationMs = computeDurationMs(values);
      const penaltyCreate = { id, competitorId: competitor.id, durationMs, reason: values.reason };
      return createPenalty({ stageId, penaltyCreate }).unwrap();
    },
  });
  const { hours, minutes, seconds } = useFormState({ control }).errors;
  const durationError = (hours ?? minutes ?? seconds)?.message;
  const partProps = { control, placeholder: '0', isErrorTextHidden: true, style: styles.part };

  return (
    <EditorScreen
      editor={editor}
      title={t('penalty.add')}
      subtitle={joinDetails(`#${competitor.raceNumber}`, competitor.name)}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('penalty.kind')}
        options={(['penalty', 'credit'] as const).map((value) => ({
          value,
          label: t(`penalty.kinds.${value}`),
        }))}
      />
      <View style={styles.duration}>
        <View style={styles.parts}>
          <NumberField {...partProps} name="hours" label={t('penalty.hours')} maxLength={2} />
          <NumberField {...partProps} name="minutes" label={t('penalty.minutes')} maxLength={3} />
          <NumberField {...partProps} name="seconds" label={t('seconds')} maxLength={5} isDecimal />
        </View>
        {durationError && <FieldError message={durationError} />}
      </View>
      <TextField
        control={control}
        name="reason"
        label={t('penalty.reason')}
        hint={t('penalty.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
      <View style={styles.reasons}>
        {COMMON_REASONS.map((key) => {
          const reason = t(`penalty.reasons.${key}`);
          const options = { shouldDirty: true, shouldValidate: true };
          return (
            <Chip
              key={key}
              label={reason}
              onPress={() => form.setValue('reason', reason, options)}
            />
          );
        })}
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  duration: { gap: 6 },
  parts: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1 },
  reasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
