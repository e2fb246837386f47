import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListWaitingCountsQuery,
  type EventStatus,
  type EventSummary,
} from '../../../api/generated/endpoints';
import { useStageProgress } from '../../../components/event/useStageProgress';
import { ListGroup, ListRow, type IconName, type Tone } from '../../../components/ui';
import { useDetailsJoiner } from '../../../hooks/useDetailsJoiner';
import { useFormatters } from '../../../hooks/useFormatters';

const FINISHED_PAGE_SIZE = 5;
const GROUP_ORDER: EventStatus[] = ['live', 'draft', 'upcoming', 'finished'];

const statusIcons: Record<EventStatus, { icon: IconName; tone: Tone }> = {
  live: { icon: 'radio-outline', tone: 'danger' },
  draft: { icon: 'create-outline', tone: 'warning' },
  upcoming: { icon: 'calendar-outline', tone: 'accent' },
  finished: { icon: 'flag-outline', tone: 'neutral' },
};

/** `events` is ordered newest first. */
export function EventGroups({ events }: { events: EventSummary[] }) {
  const { t } = useTranslation('console');
  const waitingCounts = useListWaitingCountsQuery().currentData;
  const [finishedLimit, setFinishedLimit] = useState(FINISHED_PAGE_SIZE);

  return GROUP_ORDER.map((status) => {
    const groupEvents = events.filter((event) => event.status === status);
    const shownEvents =
      status === 'finished' ? groupEvents.slice(0, finishedLimit) : [...groupEvents].reverse();
    if (shownEvents.length === 0) return null;
    return (
      <ListGroup key={status} title={t(`home.groups.${status}`)}>
        {shownEvents.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            waitingCount={
              waitingCounts?.find(({ eventId }) => eventId === event.id)?.registrationCount
            }
          />
        ))}
        {shownEvents.length < groupEvents.length && (
          <ListRow
            title={t('home.showEarlier')}
            hasChevron={false}
            onPress={() => setFinishedLimit(finishedLimit + FINISHED_PAGE_SIZE)}
          />
        )}
      </ListGroup>
    );
  });
}

function EventRow({ event, waitingCount }: { event: EventSummary; waitingCount?: number }) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const format = useFormatters();
  const joinDetails = useDetailsJoiner();
  const stageProgress = useStageProgress(event);

  function describeState() {
    if (waitingCount) return t('home.waitingCount', { count: waitingCount });
    if (event.status === 'live') return stageProgress;
    return event.competitorCount > 0 && t('competitors.count', { count: event.competitorCount });
  }

  return (
    <ListRow
      {...statusIcons[event.status]}
      title={event.name}
      subtitle={joinDetails(
        format.dateRange(event.startDate, event.endDate, { hasYear: true }),
        describeState(),
      )}
      count={waitingCount}
      onPress={() => navigation.navigate('ConsoleEvent', { eventId: event.id })}
    />
  );
}
