import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { useGetEventQuery, useListEventSosAlertsQuery } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen, useBottomInset } from '../../components/layout';
import { FullWidthRow } from '../../components/layout/FullWidthRow';
import { EmptyState, ListRow, NumberPlate, SkeletonList } from '../../components/ui';
import { useDetailsJoiner } from '../../hooks/useDetailsJoiner';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { SosStatusBadge } from './SosStatusBadge';

export function SosLogScreen({ route, navigation }: RootScreenProps<'SosLog'>) {
  const { t } = useTranslation('sos');
  const format = useFormatters();
  const joinDetails = useDetailsJoiner();
  const paddingBottom = useBottomInset();
  const { eventId } = route.params;
  const event = useGetEventQuery({ eventId }).currentData;
  const query = useListEventSosAlertsQuery({ eventId });

  return (
    <Screen header={<Header title={t('log.title')} subtitle={event?.name} />}>
      <QueryView
        query={query}
        skeleton={<SkeletonList />}
        isEmpty={(alerts) => alerts.length === 0}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
          />
        }
      >
        {(alerts) => (
          <FlashList
            data={alerts}
            keyExtractor={(alert) => alert.id}
            contentContainerStyle={{ paddingBottom }}
            renderItem={({ item: alert }) => (
              <FullWidthRow>
                <ListRow
                  leading={
                    <NumberPlate raceNumber={alert.raceNumber} color={alert.categoryColour} />
                  }
                  title={alert.name}
                  subtitle={joinDetails(
                    t(`kind.${alert.kind}`),
                    format.dateTime(alert.raisedAt, { timeZone: alert.timeZone }),
                  )}
                  trailing={<SosStatusBadge status={alert.status} />}
                  hasChevron={false}
                  onPress={() => navigation.navigate('SosAlert', { alertId: alert.id })}
                />
              </FullWidthRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
