import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Stat } from '../../components/ui';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme';
import type { ConsoleEntryProps } from '../console/event/types';
import { countByStatus } from './statuses';
import { useVehicleHealth } from './useVehicleHealth';

export function TrackerSummaryCard({ event }: ConsoleEntryProps) {
  return event.status === 'live' && event.competitorCount > 0 ? (
    <LiveSummaryCard eventId={event.id} />
  ) : null;
}

function LiveSummaryCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation('control');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const vehicles = useVehicleHealth(eventId).currentData;
  const counts = vehicles && {
    moving: countByStatus(vehicles, 'moving', 'off_route'),
    stopped: countByStatus(vehicles, 'stopped'),
    no_signal: countByStatus(vehicles, 'no_signal'),
    finished: countByStatus(vehicles, 'finished'),
  };

  return (
    <Card onPress={() => navigation.navigate('Trackers', { eventId })} style={styles.card}>
      {(['moving', 'stopped', 'no_signal', 'finished'] as const).map((status) => (
        <Stat
          style={isNarrow && styles.halfWidth}
          key={status}
          label={t(`trackers.status.${status}`)}
          value={counts?.[status] ?? '–'}
        />
      ))}
    </Card>
  );
}

export function TrackersRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('control');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="pulse-outline"
      title={t('trackers.title')}
      subtitle={
        event.competitorCount > 0
          ? t('trackers.summary', { count: event.competitorCount })
          : t('trackers.empty.title')
      }
      onPress={() => navigation.navigate('Trackers', { eventId: event.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  halfWidth: { flexBasis: '45%' },
});
