import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { useListEventSosAlertsQuery } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen, useBottomInset } from '../../components/layout';
import { Divider, EmptyState, ListRow, NumberPlate, SkeletonList } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/format';
import { SosStatusBadge } from './SosStatusBadge';

export function SosLogScreen({ route, navigation }: RootScreenProps<'SosLog'>) {
  const { t } = useTranslation('sos');
  const format = useFormatters();
  const paddingBottom = useBottomInset();
  const query = useListEventSosAlertsQuery({ eventId: route.params.eventId });

  return (
    <Screen header={<Header title={t('log.title')} subtitle={query.currentData?.[0]?.eventName} />}>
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
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{ paddingBottom }}
            renderItem={({ item: alert }) => (
              <ListRow
                leading={<NumberPlate raceNumber={alert.raceNumber} color={alert.categoryColour} />}
                title={alert.name}
                subtitle={joinDetails(
                  t(`kind.${alert.kind}`),
                  format.dateTime(alert.raisedAt, { timeZone: alert.timeZone }),
                )}
                trailing={<SosStatusBadge status={alert.status} />}
                hasChevron={false}
                onPress={() => navigation.navigate('SosAlert', { alertId: alert.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
