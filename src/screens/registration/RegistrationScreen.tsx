import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { combineQueries, type QueryState } from '../../api/combineQueries';
import {
  useGetEventQuery,
  useListCategoriesQuery,
  useListLogisticsOptionsQuery,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header, Screen, ScrollContent } from '../../components/layout';
import { EmptyState, Skeleton } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEventRoom } from '../../hooks/useEventRoom';
import { useMyRegistrations } from '../../hooks/useMyRegistrations';
import type { RootScreenProps } from '../../navigation/types';
import type { User } from '../../services/session/credentials';
import { radius } from '../../theme';
import type { EntryContext } from './flow/entryValues';
import { RegistrationFlow } from './flow/RegistrationFlow';
import { useInitialState } from './flow/useInitialState';

function PlainScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation('registration');
  return <Screen header={<Header title={t('register')} leading="close" />}>{children}</Screen>;
}

function LoadingScreen({ query }: { query: QueryState<unknown> }) {
  const skeleton = (
    <ScrollContent>
      <Skeleton width={160} height={32} />
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={64} borderRadius={radius.lg} />
      ))}
    </ScrollContent>
  );
  return (
    <PlainScreen>
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </PlainScreen>
  );
}

interface EntryProps {
  user: User;
  context: EntryContext;
  latestRegistrationId: string | undefined;
}

function Entry({ user, context, latestRegistrationId }: EntryProps) {
  const { t } = useTranslation('registration');
  const navigation = useNavigation();
  const { event, categories, registration } = context;
  const { initialState, sourceQuery } = useInitialState(
    context,
    latestRegistrationId,
    user.displayName,
  );
  // Read once, because paying on the last step also makes the entry paid.
  const [initialStatus] = useState(registration?.status);

  if (initialStatus === 'paid' || initialStatus === 'approved') {
    const openStatus = () =>
      navigation.dispatch(StackActions.replace('RegistrationStatus', { eventId: event.id }));
    return (
      <PlainScreen>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('flow.entered.title')}
          message={t('flow.entered.message', { eventName: event.name })}
          action={{ label: t('viewEntry'), onPress: openStatus }}
        />
      </PlainScreen>
    );
  }
  if (!event.registrationOpen || categories.length === 0) {
    const reason = event.registrationOpen ? 'noCategories' : 'closed';
    return (
      <PlainScreen>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t(`flow.${reason}.title`)}
          message={t(`flow.${reason}.message`, { eventName: event.name })}
        />
      </PlainScreen>
    );
  }
  if (!initialState) return <LoadingScreen query={sourceQuery} />;
  return <RegistrationFlow userId={user.id} context={context} initialState={initialState} />;
}

export function RegistrationScreen({ route }: RootScreenProps<'Registration'>) {
  const { t } = useTranslation('registration');
  const { eventId } = route.params;
  const user = useCurrentUser();
  useEventRoom(eventId);
  const eventQuery = useGetEventQuery({ eventId });
  const categoriesQuery = useListCategoriesQuery({ eventId });
  const optionsQuery = useListLogisticsOptionsQuery({ eventId });
  const query = combineQueries({
    event: eventQuery,
    categories: categoriesQuery,
    options: optionsQuery,
    registrations: useMyRegistrations(),
  });

  if (!user) {
    return (
      <PlainScreen>
        <SignInPrompt purpose={t('entries.empty.message')} />
      </PlainScreen>
    );
  }
  if (!query.currentData) return <LoadingScreen query={query} />;
  const { registrations, ...eventData } = query.currentData;
  const registration = registrations.find((candidate) => candidate.eventId === eventId);
  return (
    <Entry
      user={user}
      context={{ ...eventData, registration }}
      latestRegistrationId={registrations[0]?.id}
    />
  );
}
