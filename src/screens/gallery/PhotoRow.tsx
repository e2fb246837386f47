import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhotoRead } from '../../api/generated/endpoints';
import { Picture } from '../../components/media/Picture';
import { Skeleton, Touchable } from '../../components/ui';
import { radius, spacing } from '../../theme';

import { COLUMN_COUNT } from './buildGridRows';

const GAP = spacing.xs;
const SKELETON_TILE_COUNT = 5 * COLUMN_COUNT;

function useTileSize(): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * spacing.lg - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT);
}

interface PhotoRowProps {
  photos: PhotoRead[];
  isMosaic: boolean;
  onSelect: (photoId: string) => void;
}

export function PhotoRow({ photos, isMosaic, onSelect }: PhotoRowProps) {
  const { t } = useTranslation('content');
  const tileSize = useTileSize();

  // Keys are positions, so that a recycled row keeps its image views.
  const tiles = photos.map((photo, index) => {
    const isLarge = isMosaic && index === 0;
    const size = isLarge ? 2 * tileSize + GAP : tileSize;
    return (
      <Touchable
        key={index}
        accessibilityLabel={photo.caption || t('gallery.untitled')}
        onPress={() => onSelect(photo.id)}
      >
        <Picture
          url={isLarge ? photo.imageUrl : photo.thumbUrl}
          previewUrl={isLarge ? photo.thumbUrl : null}
          style={{ width: size, height: size, borderRadius: radius.sm }}
        />
      </Touchable>
    );
  });

  return (
    <View style={styles.row}>
      {tiles[0]}
      <View style={[styles.otherTiles, isMosaic && styles.stacked]}>{tiles.slice(1)}</View>
    </View>
  );
}

export function PhotoGridSkeleton() {
  const { t } = useTranslation('ui');
  const tileSize = useTileSize();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('loading')}
      style={[styles.row, styles.skeleton]}
    >
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} width={tileSize} height={tileSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: spacing.lg, paddingBottom: GAP },
  otherTiles: { flexDirection: 'row', gap: GAP },
  stacked: { flexDirection: 'column' },
  skeleton: { flexWrap: 'wrap', flexShrink: 1, overflow: 'hidden', paddingTop: spacing.lg },
});
