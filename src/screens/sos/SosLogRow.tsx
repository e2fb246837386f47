import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListEventSosAlertsQuery } from '../../api/generated/endpoints';
import { ListRow } from '../../components/ui';
import type { ConsoleEntryProps } from '../console/event/types';

export function SosLogRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('sos');
  const navigation = useNavigation();
  const alerts = useListEventSosAlertsQuery({ eventId: event.id }).currentData;

  return (
    <ListRow
      icon="medkit-outline"
      title={t('log.title')}
      subtitle={alerts && t('log.summary', { count: alerts.length })}
      count={alerts?.filter(({ endedAt }) => endedAt === null).length}
      onPress={() => navigation.navigate('SosLog', { eventId: event.id })}
    />
  );
}
