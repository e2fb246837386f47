import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useListNewsDraftsQuery,
  useListNewsQuery,
  useListPhotoAlbumsQuery,
  useListStreamsQuery,
} from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ui';
import { joinDetails } from '../../../utils/format';

import type { ConsoleEntryProps } from '../event/types';

export function StreamsRow({ event: { id: eventId } }: ConsoleEntryProps) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const { currentData: streams } = useListStreamsQuery({ eventId });
  const liveCount = streams?.filter(({ isLive }) => isLive).length;
  return (
    <ListRow
      icon="videocam-outline"
      title={t('streamConsole.title')}
      subtitle={streams && t('streamConsole.summary', { count: streams.length, liveCount })}
      onPress={() => navigation.navigate('ConsoleStreams', { eventId })}
    />
  );
}

export function NewsRow({ event: { id: eventId } }: ConsoleEntryProps) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const { currentData: published } = useListNewsQuery({ eventId, limit: 1 });
  const draftCount = useListNewsDraftsQuery({ eventId, limit: 1 }).currentData?.totalCount ?? 0;
  return (
    <ListRow
      icon="newspaper-outline"
      title={t('news.title')}
      subtitle={joinDetails(
        published && t('newsConsole.publishedCount', { count: published.totalCount }),
        draftCount > 0 && t('newsConsole.draftCount', { count: draftCount }),
      )}
      onPress={() => navigation.navigate('ConsoleNews', { eventId })}
    />
  );
}

export function PhotosRow({ event: { id: eventId } }: ConsoleEntryProps) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const { currentData: albums } = useListPhotoAlbumsQuery({ eventId });
  const count = albums?.reduce((total, { photoCount }) => total + photoCount, 0);
  return (
    <ListRow
      icon="images-outline"
      title={t('photoConsole.title')}
      subtitle={count === undefined ? undefined : t('gallery.photoCount', { count })}
      onPress={() => navigation.navigate('ConsolePhotos', { eventId })}
    />
  );
}
