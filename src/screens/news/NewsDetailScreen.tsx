import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetNewsItemQuery, type NewsItemRead } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen, ScrollContent } from '../../components/layout';
import { Picture } from '../../components/media/Picture';
import { RichText } from '../../components/richText/RichText';
import { IconButton, Skeleton, Text } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOrganizer } from '../../hooks/useIsOrganizer';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { joinDetails, toCalendarDate } from '../../utils/format';

export function NewsDetailScreen({ route, navigation }: RootScreenProps<'NewsDetail'>) {
  const { t } = useTranslation('content');
  const { newsId } = route.params;
  const query = useGetNewsItemQuery({ newsId });
  const eventId = query.currentData?.eventId;
  const isOrganizer = useIsOrganizer();
  useEventRoom(eventId);

  const editButton = isOrganizer && eventId && (
    <IconButton
      icon="create-outline"
      label={t('newsEditor.editTitle')}
      onPress={() => navigation.navigate('NewsEditor', { eventId, newsId })}
    />
  );

  return (
    <Screen header={<Header title={t('news.title')} trailing={editButton} />}>
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(item) => (
          <ScrollContent onRefresh={query.refetch} contentStyle={styles.page}>
            <Article item={item} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function Article({ item }: { item: NewsItemRead }) {
  const { t } = useTranslation('content');
  const format = useFormatters();
  const { publishedAt } = item;
  return (
    <>
      {item.coverUrl && (
        <Picture url={item.coverUrl} previewUrl={item.coverThumbUrl} style={styles.cover} />
      )}
      <View style={styles.article}>
        <View style={styles.heading}>
          <Text variant="overline" color="accent">
            {publishedAt
              ? joinDetails(
                  format.date(toCalendarDate(new Date(publishedAt)), 'long'),
                  format.clockTime(publishedAt),
                )
              : t('news.draft')}
          </Text>
          <Text variant="display" accessibilityRole="header">
            {item.title}
          </Text>
        </View>
        {item.bodyHtml ? <RichText html={item.bodyHtml} /> : null}
      </View>
    </>
  );
}

function ArticleSkeleton() {
  const { t } = useTranslation('ui');
  return (
    <View accessible accessibilityRole="progressbar" accessibilityLabel={t('loading')}>
      <Skeleton height={240} borderRadius={0} />
      <View style={styles.article}>
        <Skeleton width="35%" height={11} />
        <Skeleton width="85%" height={26} />
        <Skeleton height={14} />
        <Skeleton height={14} />
        <Skeleton width="60%" height={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: 0, paddingTop: 0, gap: 0 },
  cover: { aspectRatio: 3 / 2 },
  article: { gap: spacing.lg, padding: spacing.xl },
  heading: { gap: spacing.sm },
});
