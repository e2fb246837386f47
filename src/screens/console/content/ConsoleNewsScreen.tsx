import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, SegmentedControl } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';

import { NewsList } from '../../news/NewsList';
import { ConsoleListScreen } from '../editing/ConsoleListScreen';

const LISTS = ['published', 'drafts'] as const;

export function ConsoleNewsScreen({ route, navigation }: RootScreenProps<'ConsoleNews'>) {
  const { t } = useTranslation('content');
  const { eventId } = route.params;
  const list = route.params.list === 'drafts' ? 'drafts' : 'published';
  return (
    <ConsoleListScreen
      eventId={eventId}
      title={t('news.title')}
      addAction={{
        label: t('newsEditor.addTitle'),
        onPress: () => navigation.navigate('NewsEditor', { eventId }),
      }}
    >
      <SegmentedControl
        options={LISTS.map((value) => ({ value, label: t(`newsConsole.${value}.label`) }))}
        value={list}
        onChange={(value) => navigation.setParams({ list: value })}
        style={styles.lists}
      />
      <NewsList
        key={list}
        eventId={eventId}
        isDraft={list === 'drafts'}
        onSelect={(newsId) => navigation.navigate('NewsEditor', { eventId, newsId })}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={t(`newsConsole.${list}.emptyTitle`)}
            message={t(`newsConsole.${list}.emptyMessage`)}
          />
        }
      />
    </ConsoleListScreen>
  );
}

const styles = StyleSheet.create({
  lists: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
