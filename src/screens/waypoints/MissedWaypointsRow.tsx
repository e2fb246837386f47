import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ui';
import type { ConsoleEntryProps } from '../console/event/types';

export function MissedWaypointsRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('control');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="locate-outline"
      title={t('waypoints.title')}
      subtitle={t('waypoints.rowSubtitle')}
      onPress={() => navigation.navigate('MissedWaypoints', { eventId: event.id })}
    />
  );
}
