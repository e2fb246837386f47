import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useGetFieldProgressQuery,
  useListRoutesQuery,
  type EventLeader,
  type EventSummary,
} from '../../api/generated/endpoints';
import { EventCover } from '../../components/event/EventCover';
import { useStageProgress } from '../../components/event/useStageProgress';
import { Button, Card, EventStatusBadge, NumberPlate, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { formatDuration, getFractionDigits, joinDetails } from '../../utils/format';
import { RouteOutline } from './RouteOutline';

const PROGRESS_POLLING_INTERVAL_MS = 30_000;
const LONG_NAME_LENGTH = 36;

interface FeaturedEventProps {
  event: EventSummary;
  leader: EventLeader | undefined;
}

export function FeaturedEvent({ event, leader }: FeaturedEventProps) {
  const { t } = useTranslation(['events', 'control']);
  const format = useFormatters();
  const navigation = useNavigation();
  const stageProgress = useStageProgress(event);
  const { currentData: routes } = useListRoutesQuery({ eventId: event.id });
  const pollingInterval = useIsFocused() ? PROGRESS_POLLING_INTERVAL_MS : 0;
  const { currentData: field } = useGetFieldProgressQuery(
    { eventId: event.id },
    { pollingInterval, skipPollingIfUnfocused: true },
  );
  const route = routes?.find(({ stageId }) => stageId === event.currentStage?.id);
  const round = event.series?.round;
  const openHub = () => navigation.navigate('EventHub', { eventId: event.id });

  function describeLead({ leadMs }: EventLeader): string {
    if (leadMs === null) return t('home.leads');
    if (leadMs === 0) return t('home.sharesLead');
    return t('home.leadsBy', { gap: formatDuration(leadMs, getFractionDigits([leadMs])) });
  }

  return (
    <Card isPadded={false}>
      <Touchable onPress={openHub} style={styles.cover}>
        <EventCover uri={event.coverUrl} />
        <View aria-hidden style={styles.outline}>
          {route && <RouteOutline segments={route.outline} />}
        </View>
        <Text
          variant={event.name.length > LONG_NAME_LENGTH ? 'heading' : 'display'}
          color="onMedia"
          numberOfLines={3}
        >
          {event.name}
        </Text>
        <Text color="onMedia">
          {joinDetails(
            format.dateRange(event.startDate, event.endDate),
            round ? t('home.round', { round }) : null,
            stageProgress,
          )}
        </Text>
        <View style={styles.badge}>
          <EventStatusBadge status={event.status} />
        </View>
      </Touchable>
      <View style={styles.summary}>
        {leader && <NumberPlate raceNumber={leader.raceNumber} color={leader.colour} />}
        <View style={styles.summaryText}>
          <Text variant="bodyBold" numberOfLines={2}>
            {leader ? leader.name : t('home.underWay')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {leader ? describeLead(leader) : t('competitorCount', { count: event.competitorCount })}
          </Text>
          {field?.onStageCount ? (
            <Text variant="caption" color="textSecondary">
              {t('control:progress.onStage', field)}
            </Text>
          ) : null}
        </View>
        <Button
          label={t('home.follow')}
          accessibilityLabel={t('home.followEvent', { name: event.name })}
          icon="map"
          size="small"
          onPress={openHub}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { padding: spacing.lg, paddingTop: spacing.xxxl },
  outline: { height: 104, marginBottom: spacing.xs },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  summaryText: { flex: 1 },
});
