import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type EventSummary, useListEventsQuery } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header, Screen, ScrollContent } from '../../components/layout';
import { EmptyState, ListGroup, ListRow, Skeleton } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useMyRegistrations } from '../../hooks/useMyRegistrations';
import { useRegistrationDrafts } from '../../hooks/useRegistrationDrafts';
import { radius } from '../../theme';
import { joinDetails } from '../../utils/format';
import { DraftCard, RegistrationCard } from './EntryCards';

const skeleton = [0, 1].map((index) => (
  <Skeleton key={index} height={136} borderRadius={radius.lg} />
));

function OpenEventsGroup({ events }: { events: EventSummary[] }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('entries.openEvents')}>
      {events.map(({ id: eventId, name, startDate, endDate, entryFee, currency }) => (
        <ListRow
          key={eventId}
          icon="flag-outline"
          title={name}
          subtitle={joinDetails(
            format.dateRange(startDate, endDate),
            format.price(entryFee, currency),
          )}
          onPress={() => navigation.navigate('Registration', { eventId })}
        />
      ))}
    </ListGroup>
  );
}

function EntryList() {
  const { t } = useTranslation('registration');
  const navigation = useNavigation();
  const query = useMyRegistrations();
  const eventsQuery = useListEventsQuery();
  const drafts = useRegistrationDrafts();
  const entries = [...drafts, ...(query.currentData ?? [])];
  const openEvents = (eventsQuery.currentData ?? []).filter(
    ({ id, registrationOpen }) =>
      registrationOpen && entries.every(({ eventId }) => eventId !== id),
  );
  const browseAction = {
    label: t('entries.empty.action'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
  };

  return (
    <ScrollContent onRefresh={() => Promise.all([query.refetch(), eventsQuery.refetch()])}>
      {drafts.map((draft) => (
        <DraftCard key={draft.eventId} draft={draft} />
      ))}
      <QueryView
        query={query}
        skeleton={skeleton}
        isEmpty={() => entries.length === 0}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('entries.empty.title')}
            message={t('entries.empty.message')}
            action={openEvents.length === 0 ? browseAction : undefined}
          />
        }
      >
        {(registrations) =>
          registrations.map((item) => <RegistrationCard key={item.id} registration={item} />)
        }
      </QueryView>
      {query.currentData && openEvents.length > 0 && <OpenEventsGroup events={openEvents} />}
    </ScrollContent>
  );
}

export function EntriesScreen() {
  const { t } = useTranslation('registration');
  const user = useCurrentUser();
  return (
    <Screen header={<Header title={t('entries.title')} size="large" />}>
      {user ? <EntryList /> : <SignInPrompt purpose={t('entries.empty.message')} />}
    </Screen>
  );
}
