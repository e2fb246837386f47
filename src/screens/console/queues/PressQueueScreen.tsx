import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PressApplicant,
  type PressStatus,
  useListPressRequestsQuery,
} from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header, Refresher, Screen, useBottomInset } from '../../../components/layout';
import { EmptyState, SkeletonList } from '../../../components/ui';
import { PressRefusalSheet } from './PressRefusalSheet';
import { PressRequestCard } from './PressRequestCard';
import { StatusFilter } from './StatusFilter';

const STATUSES = ['pending', 'approved', 'rejected', 'revoked'] as const;

export function PressQueueScreen() {
  const { t } = useTranslation('registration');
  const bottomInset = useBottomInset();
  const query = useListPressRequestsQuery();
  const [selectedStatus, setSelectedStatus] = useState<PressStatus>('pending');
  const [refusedRequest, setRefusedRequest] = useState<PressApplicant | null>(null);

  return (
    <Screen header={<Header title={t('press.title')} subtitle={t('press.subtitle')} />}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={4} />}>
        {(requests) => (
          <>
            <StatusFilter
              statuses={STATUSES}
              items={requests}
              selectedStatus={selectedStatus}
              getLabel={(status, total) => t(`press.filters.${status}`, { total })}
              onSelect={setSelectedStatus}
            />
            <FlashList
              key={selectedStatus}
              data={requests.filter(({ status }) => status === selectedStatus)}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <PressRequestCard request={item} onRefuse={() => setRefusedRequest(item)} />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="camera-outline"
                  title={t(`press.none.${selectedStatus}`)}
                  message={t('press.none.message')}
                />
              }
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={<Refresher onRefresh={query.refetch} />}
              contentContainerStyle={{ paddingBottom: bottomInset }}
            />
          </>
        )}
      </QueryView>
      {refusedRequest && (
        <PressRefusalSheet request={refusedRequest} onClose={() => setRefusedRequest(null)} />
      )}
    </Screen>
  );
}
