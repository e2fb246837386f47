import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetPressCountsQuery,
  useGetRegistrationCountsQuery,
} from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ui';
import type { ConsoleEntryProps } from '../event/types';

export function RegistrationsRow({ event: { id: eventId } }: ConsoleEntryProps) {
  const { t } = useTranslation('registration');
  const navigation = useNavigation();
  const { currentData: counts } = useGetRegistrationCountsQuery({ eventId });
  return (
    <ListRow
      icon="clipboard-outline"
      title={t('queue.title')}
      subtitle={counts && t('queue.approvedCount', { count: counts.approved ?? 0 })}
      count={(counts?.paid ?? 0) + (counts?.submitted ?? 0)}
      onPress={() => navigation.navigate('RegistrationQueue', { eventId })}
    />
  );
}

export function PressRequestsRow() {
  const { t } = useTranslation('registration');
  const navigation = useNavigation();
  const { currentData: counts } = useGetPressCountsQuery();
  return (
    <ListRow
      icon="camera-outline"
      title={t('press.title')}
      subtitle={counts && t('queue.approvedCount', { count: counts.approved ?? 0 })}
      count={counts?.pending}
      onPress={() => navigation.navigate('PressQueue')}
    />
  );
}
