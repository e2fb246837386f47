import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventSummary } from '../../api/generated/endpoints';
import { EventCover } from '../../components/event/EventCover';
import { Card, EventStatusBadge, Icon, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

export function NextEvent({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const format = useFormatters();
  const navigation = useNavigation();
  const round = event.series?.round;
  const details = joinDetails(
    event.location,
    event.totalLengthKm > 0 ? format.distance(event.totalLengthKm) : null,
    event.competitorCount > 0 ? t('competitorCount', { count: event.competitorCount }) : null,
  );

  return (
    <Card isPadded={false} onPress={() => navigation.navigate('EventHub', { eventId: event.id })}>
      <View style={styles.cover}>
        <EventCover uri={event.coverUrl} />
        <EventStatusBadge status={event.status} />
        <View>
          <Text variant="title" color="onMedia" numberOfLines={3}>
            {event.name}
          </Text>
          <Text color="onMedia">
            {joinDetails(
              format.dateRange(event.startDate, event.endDate, { hasYear: true }),
              round ? t('home.round', { round }) : null,
            )}
          </Text>
        </View>
      </View>
      {(event.registrationOpen || details !== '') && (
        <View style={styles.summary}>
          <View style={styles.summaryText}>
            {event.registrationOpen && (
              <Text variant="bodyBold" color="accent">
                {t('home.entriesOpen')}
              </Text>
            )}
            {details !== '' && (
              <Text variant="caption" color="textSecondary">
                {details}
              </Text>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 200, justifyContent: 'space-between', gap: 72, padding: spacing.lg },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summaryText: { flex: 1 },
});
