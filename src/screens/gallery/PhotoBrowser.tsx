import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import { useListPhotoAlbumsQuery, useListStagesQuery } from '../../api/generated/endpoints';
import { flattenPages, useListPhotoPagesInfiniteQuery } from '../../api/pagedEndpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { useStageTitles } from '../../components/event/useStageTitles';
import { QueryView } from '../../components/feedback/QueryView';
import { PagedList } from '../../components/layout/PagedList';
import { Chip, ChipRow, SectionLabel, Text } from '../../components/ui';
import { spacing } from '../../theme';

import { buildGridRows } from './buildGridRows';
import { PhotoGridSkeleton, PhotoRow } from './PhotoRow';

interface PhotoBrowserProps {
  eventId: string;
  empty: ReactNode;
  /** `stageId` is the filter that the photo was chosen under. */
  onSelect: (photoId: string, stageId: string | undefined) => void;
}

/** The event's photos in a grid by stage, with a filter for each stage that has some. */
export function PhotoBrowser({ eventId, empty, onSelect }: PhotoBrowserProps) {
  const { t } = useTranslation('content');
  const getStageLabel = useStageLabel();
  const stageTitles = useStageTitles(eventId);
  const [selectedStageId, setSelectedStageId] = useState<string>();
  const { currentData: stages = [] } = useListStagesQuery({ eventId });
  const albumsQuery = useListPhotoAlbumsQuery({ eventId });

  const photoCounts = new Map(
    albumsQuery.currentData?.map((album) => [album.stageId, album.photoCount]),
  );
  const stagesWithPhotos = stages.filter(({ id }) => photoCounts.has(id));
  // The filter lifts when the last photo of its stage is removed.
  const stageId = stagesWithPhotos.find(({ id }) => id === selectedStageId)?.id;
  const photosQuery = useListPhotoPagesInfiniteQuery({ eventId, stageId });
  const query = combineQueries({ albums: albumsQuery, photos: photosQuery });

  const renderHeading = (albumStageId: string | null) => (
    <SectionLabel
      style={styles.heading}
      trailing={
        <Text variant="caption" color="textSecondary">
          {t('gallery.photoCount', { count: photoCounts.get(albumStageId) ?? 0 })}
        </Text>
      }
    >
      {albumStageId ? (stageTitles.get(albumStageId) ?? '') : t('gallery.noStage')}
    </SectionLabel>
  );

  return (
    <>
      {photoCounts.size > 1 && (
        <ChipRow style={styles.filters}>
          <Chip
            label={t('gallery.all')}
            selected={!stageId}
            onPress={() => setSelectedStageId(undefined)}
          />
          {stagesWithPhotos.map((stage) => (
            <Chip
              key={stage.id}
              label={getStageLabel(stage.number)}
              selected={stage.id === stageId}
              onPress={() => setSelectedStageId(stage.id)}
            />
          ))}
        </ChipRow>
      )}
      <QueryView
        query={query}
        skeleton={<PhotoGridSkeleton />}
        isEmpty={({ albums }) => albums.length === 0}
        empty={empty}
      >
        {({ photos }) => (
          <PagedList
            key={stageId}
            testID="photo-grid"
            query={photosQuery}
            onRefresh={query.refetch}
            data={buildGridRows(flattenPages(photos.pages))}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={({ item }) =>
              item.type === 'heading' ? (
                renderHeading(item.stageId)
              ) : (
                <PhotoRow
                  photos={item.photos}
                  isMosaic={item.type === 'mosaic'}
                  onSelect={(photoId) => onSelect(photoId, stageId)}
                />
              )
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: spacing.sm },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
