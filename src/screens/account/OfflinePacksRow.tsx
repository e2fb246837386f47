import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflinePacks } from '../../hooks/useOfflinePacks';
import { sumPackBytes } from '../../services/packs/types';

export function OfflinePacksRow() {
  const { t } = useTranslation('guidance');
  const format = useFormatters();
  const navigation = useNavigation();
  const totalBytes = sumPackBytes(useOfflinePacks().packs);

  return (
    <ListRow
      icon="map-outline"
      title={t('packs.title')}
      value={totalBytes > 0 ? format.fileSize(totalBytes) : undefined}
      onPress={() => navigation.navigate('OfflinePacks')}
    />
  );
}
