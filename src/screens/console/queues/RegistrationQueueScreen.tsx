import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type RegistrationSummary,
  useGetEventQuery,
  useListRegistrationsQuery,
} from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header, Refresher, Screen, useBottomInset } from '../../../components/layout';
import { FullWidthRow } from '../../../components/layout/FullWidthRow';
import { EntryPlate } from '../../../components/registration/EntryPlate';
import { RegistrationStatusBadge } from '../../../components/registration/RegistrationStatusBadge';
import { EmptyState, ListRow, SearchField, SkeletonList } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { matchesSearch } from '../../../utils/search';
import { StatusFilter } from './StatusFilter';

const STATUSES = ['paid', 'submitted', 'approved', 'rejected', 'draft'] as const;

function RegistrationRow({ registration }: { registration: RegistrationSummary }) {
  const navigation = useNavigation();
  const { id: registrationId, name, categoryName, vehicle, status } = registration;
  return (
    <FullWidthRow>
      <ListRow
        leading={<EntryPlate registration={registration} />}
        title={name}
        subtitle={joinDetails(categoryName, vehicle)}
        trailing={<RegistrationStatusBadge status={status} />}
        hasChevron={false}
        onPress={() => navigation.navigate('RegistrationReview', { registrationId })}
      />
    </FullWidthRow>
  );
}

interface QueueProps {
  registrations: RegistrationSummary[];
  onRefresh: () => unknown;
}

function Queue({ registrations, onRefresh }: QueueProps) {
  const { t } = useTranslation('registration');
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [selectedStatus, setSelectedStatus] = useState(
    STATUSES.find((status) => registrations.some((item) => item.status === status)) ?? 'paid',
  );
  const matches = registrations.filter(({ name, vehicle, raceNumber, requestedNumber }) =>
    matchesSearch(searchText, name, vehicle, raceNumber ?? requestedNumber ?? ''),
  );

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('queue.search')}
        style={styles.search}
      />
      <StatusFilter
        statuses={STATUSES}
        items={matches}
        selectedStatus={selectedStatus}
        getLabel={(status, total) => t(`queue.filters.${status}`, { total })}
        onSelect={setSelectedStatus}
      />
      <FlashList
        key={selectedStatus}
        data={matches.filter(({ status }) => status === selectedStatus)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RegistrationRow registration={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={searchText ? 'search-outline' : 'checkmark-done-outline'}
            title={t(`queue.none.${searchText ? 'matching' : selectedStatus}`)}
            message={t('queue.none.message')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<Refresher onRefresh={onRefresh} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </>
  );
}

export function RegistrationQueueScreen({
  route,
  navigation,
}: RootScreenProps<'RegistrationQueue'>) {
  const { t } = useTranslation('registration');
  const { eventId } = route.params;
  const { currentData: event } = useGetEventQuery({ eventId });
  const query = useListRegistrationsQuery({ eventId });
  const isClosed = event?.registrationOpen === false;
  const openSettings = {
    label: t('queue.empty.action'),
    onPress: () => navigation.navigate('EntrySettings', { eventId }),
  };

  return (
    <Screen header={<Header title={t('queue.title')} subtitle={event?.name} />}>
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={8} />}
        isEmpty={(registrations) => registrations.length === 0}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t('queue.empty.title')}
            message={t(isClosed ? 'queue.empty.closed' : 'queue.empty.open')}
            action={isClosed ? openSettings : undefined}
          />
        }
      >
        {(registrations) => <Queue registrations={registrations} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
