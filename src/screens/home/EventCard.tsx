import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EventLeader, EventSummary } from '../../api/generated/endpoints';
import { Card, EventStatusBadge, Icon, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStyles, MAX_INSTRUMENT_FONT_SCALE, radius, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

/** A longer name needs the width of the badge, which moves under it. */
const MAX_INLINE_NAME_LENGTH = 36;

interface EventCardProps {
  event: EventSummary;
  leader: EventLeader | undefined;
}

export function EventCard({ event, leader }: EventCardProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const format = useFormatters();
  const navigation = useNavigation();
  const isBadgeInline = !useIsNarrow() && event.name.length <= MAX_INLINE_NAME_LENGTH;
  const isAhead = event.status === 'upcoming' || event.status === 'live';
  const hasYear = Number(event.startDate.slice(0, 4)) !== new Date().getFullYear();
  const tileTextProps = {
    color: isAhead ? 'accent' : 'textSecondary',
    maxFontSizeMultiplier: MAX_INSTRUMENT_FONT_SCALE,
  } as const;

  function getHighlight(): string | undefined {
    if (event.status === 'upcoming' && event.registrationOpen) return t('home.entriesOpen');
    return event.totalLengthKm > 0 ? format.distance(event.totalLengthKm) : event.location;
  }

  return (
    <Card
      onPress={() => navigation.navigate('EventHub', { eventId: event.id })}
      style={styles.card}
    >
      <View aria-hidden style={[styles.dateTile, isAhead && styles.accentTile]}>
        <Text variant="overline" {...tileTextProps}>
          {format.date(event.startDate, 'month')}
        </Text>
        <Text variant="title" {...tileTextProps}>
          {format.date(event.startDate, 'day')}
        </Text>
      </View>
      <View style={[styles.body, isBadgeInline && styles.inlineBody]}>
        <View style={isBadgeInline && styles.fill}>
          <Text variant="subheading" numberOfLines={3}>
            {event.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              format.dateRange(event.startDate, event.endDate, { hasYear }),
              getHighlight(),
            )}
          </Text>
          {event.status === 'finished' && leader && (
            <View style={styles.winner}>
              <Icon name="trophy" size={13} color="gold" />
              <Text
                variant="captionStrong"
                numberOfLines={1}
                accessibilityLabel={t('home.wonBy', { name: leader.name })}
                style={styles.fill}
              >
                {leader.name}
              </Text>
            </View>
          )}
        </View>
        <EventStatusBadge status={event.status} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  dateTile: {
    width: 54,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  accentTile: { backgroundColor: colors.accentTint },
  body: { flex: 1, gap: 6 },
  inlineBody: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  winner: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
}));
