import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItemSummary } from '../../api/generated/endpoints';
import { Picture } from '../../components/media/Picture';
import { Card, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../theme';
import { toCalendarDate } from '../../utils/format';

/** A younger item shows its age, an older one its date. */
const MAX_RELATIVE_AGE_MS = 24 * 3_600_000;

interface NewsCardProps {
  item: NewsItemSummary;
  isLeadStory: boolean;
  /** Epoch milliseconds. */
  now: number;
  onPress: () => void;
}

export function NewsCard({ item, isLeadStory, now, onPress }: NewsCardProps) {
  const { t } = useTranslation('content');
  const format = useFormatters();
  const { title, excerpt, coverUrl, coverThumbUrl, publishedAt } = item;
  const time = new Date(publishedAt ?? item.updatedAt);
  const ageMs = now - time.getTime();
  const timeText =
    ageMs < MAX_RELATIVE_AGE_MS ? format.age(ageMs) : format.date(toCalendarDate(time));
  const dateline = publishedAt ? timeText : t('news.edited', { time: timeText });

  return (
    <Card
      isPadded={false}
      accessibilityLabel={`${title}, ${dateline}`}
      onPress={onPress}
      style={styles.card}
    >
      {isLeadStory && coverUrl && (
        <Picture url={coverUrl} previewUrl={coverThumbUrl} style={styles.cover} />
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="overline" color={isLeadStory ? 'accent' : 'textSecondary'}>
            {dateline}
          </Text>
          <Text variant={isLeadStory ? 'title' : 'subheading'} numberOfLines={3}>
            {title}
          </Text>
          {excerpt ? (
            <Text
              variant={isLeadStory ? 'body' : 'caption'}
              color="textSecondary"
              numberOfLines={isLeadStory ? 3 : 2}
            >
              {excerpt}
            </Text>
          ) : null}
        </View>
        {!isLeadStory && coverThumbUrl && <Picture url={coverThumbUrl} style={styles.thumbnail} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  cover: { aspectRatio: 16 / 9 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  thumbnail: { width: 88, height: 88, borderRadius: radius.md },
});
