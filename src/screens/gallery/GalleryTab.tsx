import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';

import type { HubTabProps } from '../hub/types';
import { PhotoBrowser } from './PhotoBrowser';

export function GalleryTab({ event }: Pick<HubTabProps, 'event'>) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  return (
    <PhotoBrowser
      eventId={event.id}
      onSelect={(photoId, stageId) =>
        navigation.navigate('PhotoViewer', { eventId: event.id, photoId, stageId })
      }
      empty={
        <EmptyState
          icon="images-outline"
          title={t('gallery.empty.title')}
          message={t('gallery.empty.message')}
        />
      }
    />
  );
}
