import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { flattenPages, useListPhotoPagesInfiniteQuery } from '../../api/pagedEndpoints';
import { useStageTitles } from '../../components/event/useStageTitles';
import { QueryError } from '../../components/feedback/QueryError';
import { MediaScreen } from '../../components/media/MediaScreen';
import { MediaSpinner } from '../../components/media/MediaSpinner';
import { EmptyState, IconButton, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNextPage } from '../../hooks/useNextPage';
import type { RootScreenProps } from '../../navigation/types';

import { DownloadOriginalButton } from './DownloadOriginalButton';
import { PhotoCarousel } from './PhotoCarousel';

/** The next page loads when fewer photos than this are left. */
const PRELOAD_DISTANCE = 10;

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation('content');
  const { eventId, stageId } = route.params;
  // The grid below this screen keeps these pages current.
  const query = useListPhotoPagesInfiniteQuery(
    { eventId, stageId },
    { refetchOnMountOrArgChange: false },
  );
  const stageTitles = useStageTitles(eventId);
  const user = useCurrentUser();
  // The position is an id, because new uploads shift every index.
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [hasControls, setHasControls] = useState(true);

  const pages = query.currentData?.pages ?? [];
  const photos = flattenPages(pages);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  // A link can name a photo beyond the loaded pages.
  const isSearching = !photo && query.hasNextPage;
  useNextPage(query, isSearching || photos.length - index < PRELOAD_DISTANCE);

  if (!photo) {
    return (
      <MediaScreen>
        {query.isFetching && <MediaSpinner />}
        {!query.isFetching && query.isError && (
          <QueryError error={query.error} onRetry={query.refetch} />
        )}
        {!query.isFetching && !query.isError && !isSearching && (
          <EmptyState icon="image-outline" tone="neutral" title={t('gallery.removed')} />
        )}
      </MediaScreen>
    );
  }

  const showPhoto = (photoIndex: number) => setPhotoId(photos[photoIndex]?.id ?? photoId);
  const stageTitle = stageTitles.get(photo.stageId);

  const topBar = (
    <>
      <Text variant="subheading" accessibilityRole="header" aria-live="polite" style={styles.fill}>
        {t('gallery.position', { position: index + 1, total: pages[0]?.totalCount })}
      </Text>
      <IconButton
        icon="chevron-back"
        label={t('gallery.previous')}
        disabled={index === 0}
        onPress={() => showPhoto(index - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('gallery.next')}
        disabled={index === photos.length - 1}
        onPress={() => showPhoto(index + 1)}
      />
    </>
  );

  const bottomBar = (
    <>
      {stageTitle && <Text variant="overline">{stageTitle}</Text>}
      {photo.caption ? (
        <ScrollView style={styles.caption}>
          <Text variant="bodyLarge">{photo.caption}</Text>
        </ScrollView>
      ) : null}
      {user?.pressApproved && <DownloadOriginalButton key={photo.id} photo={photo} />}
    </>
  );

  return (
    <MediaScreen topBar={topBar} bottomBar={bottomBar} hasControls={hasControls}>
      <PhotoCarousel
        photos={photos}
        index={index}
        onIndexChange={showPhoto}
        onTap={() => setHasControls((wasShown) => !wasShown)}
      />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { maxHeight: 120 },
});
