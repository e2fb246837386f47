import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';

import { PhotoBrowser } from '../../gallery/PhotoBrowser';
import { ConsoleListScreen } from '../editing/ConsoleListScreen';

export function ConsolePhotosScreen({ route, navigation }: RootScreenProps<'ConsolePhotos'>) {
  const { t } = useTranslation('content');
  const { eventId } = route.params;
  return (
    <ConsoleListScreen
      eventId={eventId}
      title={t('photoConsole.title')}
      addAction={{
        label: t('photoUpload.title'),
        onPress: () => navigation.navigate('PhotoUpload', { eventId }),
      }}
    >
      <PhotoBrowser
        eventId={eventId}
        onSelect={(photoId) => navigation.navigate('PhotoEditor', { photoId })}
        empty={
          <EmptyState
            icon="images-outline"
            title={t('gallery.empty.title')}
            message={t('photoConsole.emptyMessage')}
          />
        }
      />
    </ConsoleListScreen>
  );
}
