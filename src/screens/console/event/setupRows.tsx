import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/format';
import type { ConsoleEntryProps } from './types';

export function DetailsRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const format = useFormatters();
  return (
    <ListRow
      icon="create-outline"
      title={t('details.title')}
      subtitle={joinDetails(format.dateRange(event.startDate, event.endDate), event.location)}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
    />
  );
}

export function EntrySettingsRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const format = useFormatters();
  return (
    <ListRow
      icon="card-outline"
      title={t('entrySettings.title')}
      subtitle={joinDetails(
        t(event.registrationOpen ? 'entrySettings.open' : 'entrySettings.closed'),
        format.price(event.entryFee, event.currency),
      )}
      onPress={() => navigation.navigate('EntrySettings', { eventId: event.id })}
    />
  );
}

export function InfoRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="document-text-outline"
      title={t('info.title')}
      subtitle={joinDetails(
        t(event.infoHtml ? 'info.hasText' : 'info.noText'),
        t(event.rulebookUrl ? 'info.hasRulebook' : 'info.noRulebook'),
      )}
      onPress={() => navigation.navigate('EventInfoEditor', { eventId: event.id })}
    />
  );
}
