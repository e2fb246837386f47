import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Text, Touchable } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatTimeDigits } from '../../../utils/timeEntry';
import { useTimeText } from '../useTimeText';
import type { TimeEntry } from './useTimeEntry';

export function EntryDisplay({ entry, timeZone }: { entry: TimeEntry; timeZone: string }) {
  const { t } = useTranslation('timing');
  const styles = useStyles();
  const { draft, mode } = entry;

  function renderField(field: typeof draft.field, label: string, text: string) {
    const isActive = draft.field === field;
    return (
      <Touchable
        accessibilityLabel={`${label}: ${text}`}
        aria-selected={isActive}
        onPress={() => entry.selectField(field)}
        style={[
          styles.field,
          styles[field],
          isActive && (draft.error ? styles.invalidField : styles.activeField),
        ]}
      >
        <Text
          variant="overline"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
        <Text
          variant="instrument"
          color={draft[field] ? 'text' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.display}>
      <View style={styles.row}>
        {renderField('raceNumber', t('entry.raceNumber'), draft.raceNumber || '–')}
        {renderField('time', t(`entry.mode.${mode}`), formatTimeDigits(draft.time))}
      </View>
      <View style={styles.row}>
        <EntryHint entry={entry} timeZone={timeZone} />
        {mode === 'clock' && (
          <Chip icon="time-outline" label={t('entry.now')} onPress={entry.stampCurrentTime} />
        )}
      </View>
    </View>
  );
}

function EntryHint({ entry, timeZone }: { entry: TimeEntry; timeZone: string }) {
  const { t } = useTranslation('timing');
  const styles = useStyles();
  const format = useFormatters();
  const getTimeText = useTimeText();
  const { draft, row, elapsedMs } = entry;
  const start = row?.startAt && format.clockTime(row.startAt, { timeZone, hasSeconds: true });
  const details = joinDetails(
    start ? t('startTime', { time: start }) : undefined,
    elapsedMs
      ? t('entry.elapsed', { time: getTimeText({ status: 'finished', timeMs: elapsedMs }) })
      : undefined,
    row?.status ? t('entry.alreadyEntered', { time: getTimeText(row) }) : undefined,
    row?.hasRetired ? t('retiredEarlier') : undefined,
  );

  return (
    <View aria-live="polite" style={styles.hint}>
      {row && (
        <Text variant="subheading" numberOfLines={1}>
          {row.name}
        </Text>
      )}
      {draft.error ? (
        <Text variant="captionStrong" color="error">
          {t(`entry.errors.${draft.error}`)}
        </Text>
      ) : (
        <Text variant="caption" color={row?.status ? 'warningText' : 'textSecondary'}>
          {row ? details || t('entry.timeHint') : t('entry.numberHint')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  display: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  raceNumber: { flex: 1 },
  time: { flex: 2 },
  activeField: { borderColor: colors.action },
  invalidField: { borderColor: colors.error },
  hint: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
