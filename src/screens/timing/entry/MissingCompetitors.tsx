import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Notice, NumberPlate, SectionLabel, Touchable } from '../../../components/ui';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import type { TimingRow } from '../useTimingRows';

interface MissingCompetitorsProps {
  rows: TimingRow[];
  onSelect: (raceNumber: number) => void;
}

/** In start order, which is roughly the order in which they will arrive. */
export function MissingCompetitors({ rows, onSelect }: MissingCompetitorsProps) {
  const { t } = useTranslation(['timing', 'results']);
  const getStartMs = ({ startAt }: TimingRow) =>
    startAt ? Date.parse(startAt) : Number.MAX_SAFE_INTEGER;

  if (rows.length === 0) {
    return <Notice tone="accent" icon="checkmark-circle" message={t('entry.complete')} />;
  }
  return (
    <View>
      <SectionLabel>{t('entry.missing', { count: rows.length })}</SectionLabel>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={[...rows].sort((first, second) => getStartMs(first) - getStartMs(second))}
        keyExtractor={({ competitorId }) => competitorId}
        renderItem={({ item: { raceNumber, name, colour } }) => (
          <Touchable
            haptic="selection"
            accessibilityLabel={t('results:competitorLabel', { raceNumber, name })}
            onPress={() => onSelect(raceNumber)}
            style={styles.target}
          >
            <NumberPlate raceNumber={raceNumber} color={colour} />
          </Touchable>
        )}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: spacing.sm },
});
