import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useGetEventQuery, type EventRead } from '../../api/generated/endpoints';
import { Header, QueryScreen, Screen } from '../../components/layout';
import { useEventRoom } from '../../hooks/useEventRoom';
import type { RootScreenProps } from '../../navigation/types';
import { HubHeader } from './HubHeader';
import { HubSkeleton } from './HubSkeleton';
import { HubTabPanels } from './HubTabPanels';
import { hubTabs } from './hubTabs';
import type { HubTabKey } from './types';
import { useHubFooter } from './useHubFooter';

const defaultTabs: Record<EventRead['status'], HubTabKey> = {
  draft: 'info',
  upcoming: 'info',
  live: 'map',
  finished: 'results',
};

export function EventHubScreen(props: RootScreenProps<'EventHub'>) {
  const { t } = useTranslation('events');
  const { eventId } = props.route.params;
  const query = useGetEventQuery({ eventId });
  useEventRoom(eventId);

  return (
    <QueryScreen
      query={query}
      fallbackHeader={<Header title={t('hub.title')} />}
      skeleton={<HubSkeleton />}
    >
      {(event) => <EventHub key={eventId} {...props} event={event} />}
    </QueryScreen>
  );
}

function EventHub({
  event,
  route,
  navigation,
}: RootScreenProps<'EventHub'> & { event: EventRead }) {
  // Fixed on opening, so that a status change never moves the user to another tab.
  const [defaultKey] = useState(defaultTabs[event.status]);
  // A deep link can name a tab that does not exist.
  const activeKey = hubTabs.find(({ key }) => key === route.params.tab)?.key ?? defaultKey;
  const footer = useHubFooter(event);

  function selectTab(tab: HubTabKey) {
    Keyboard.dismiss();
    navigation.setParams({ tab });
  }

  return (
    <Screen
      header={<HubHeader event={event} activeKey={activeKey} onTabChange={selectTab} />}
      footer={footer}
    >
      <HubTabPanels event={event} activeKey={activeKey} competitorId={route.params.competitorId} />
    </Screen>
  );
}
