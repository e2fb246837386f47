import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetConsoleSummaryQuery, type ChecklistKey } from '../../../api/generated/endpoints';
import { Card, Icon, Notice, ProgressBar, Text, Touchable } from '../../../components/ui';
import type { ConsoleParamList } from '../../../navigation/areas/console';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { GroupsSkeleton } from '../GroupsSkeleton';
import type { ConsoleEntryProps } from './types';

const screenNames = {
  categories: 'ConsoleCategories',
  stages: 'ConsoleStages',
  routes: 'ConsoleStages',
  cover: 'EventEditor',
  info: 'EventInfoEditor',
  rulebook: 'EventInfoEditor',
  schedule: 'ConsoleSchedule',
  emergency_phone: 'EventEditor',
  registration: 'EntrySettings',
  payment_instructions: 'EntrySettings',
} as const satisfies Record<ChecklistKey, keyof ConsoleParamList>;

/** Lists what a draft still lacks. Each item opens the screen that supplies it. */
export function ChecklistCard({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const { currentData, isFetching } = useGetConsoleSummaryQuery({ eventId: event.id });
  if (event.status !== 'draft') return null;
  if (!currentData) return isFetching ? <GroupsSkeleton rowCounts={[3]} /> : null;

  function openItem(key: ChecklistKey) {
    const params = { eventId: event.id };
    navigation.navigate(screenNames[key], params);
    // The list is empty, so its editor opens on top of it and a save returns to the list.
    if (key === 'categories') navigation.navigate('CategoryEditor', params);
    if (key === 'stages') navigation.navigate('StageEditor', params);
  }

  const itemCount = currentData.checklist.length;
  const openItems = currentData.checklist.filter(({ isDone }) => !isDone);
  const doneCount = itemCount - openItems.length;
  if (openItems.length === 0) {
    return (
      <Notice
        tone="accent"
        title={t('checklist.ready.title')}
        message={t('checklist.ready.message')}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="subheading" accessibilityRole="header">
          {t('checklist.title')}
        </Text>
        <Text variant="captionStrong" color="textSecondary">
          {t('checklist.progress', { doneCount, itemCount })}
        </Text>
      </View>
      <ProgressBar progress={doneCount / itemCount} label={t('checklist.title')} />
      <View>
        {openItems.map(({ key }) => (
          <Touchable key={key} onPress={() => openItem(key)} style={styles.item}>
            <Icon name="ellipse-outline" color="textSecondary" />
            <Text style={styles.itemLabel}>{t(`checklist.items.${key}`)}</Text>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Touchable>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('checklist.advice')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  item: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  itemLabel: { flex: 1, paddingVertical: spacing.sm },
});
