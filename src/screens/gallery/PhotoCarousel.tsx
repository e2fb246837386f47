import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { PhotoRead } from '../../api/generated/endpoints';

const MAX_SCALE = 4;
/** A pinch back to the fitted size rarely ends on exactly 1. */
const MIN_ZOOMED_SCALE = 1.02;
const RENDERED_PHOTO_COUNT = 3;

interface PhotoCarouselProps {
  photos: PhotoRead[];
  index: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** A drag swipes between photos, or pans the current one while it is zoomed. */
export function PhotoCarousel({ photos, index, onIndexChange, onTap }: PhotoCarouselProps) {
  const { width, height } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  if (zoomedPhotoId !== null && zoomedPhotoId !== photos[index]?.id) setZoomedPhotoId(null);

  useEffect(() => {
    const carousel = carouselRef.current;
    if (carousel?.getCurrentIndex() !== index) carousel?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <Carousel
      ref={carouselRef}
      data={photos}
      keyExtractor={({ id }) => id}
      defaultIndex={index}
      loop={false}
      itemSize={width}
      renderWindowSize={RENDERED_PHOTO_COUNT}
      scrollEnabled={zoomedPhotoId === null}
      // A second finger belongs to the pinch, and a tap must not start a swipe.
      onConfigurePanGesture={(gesture) => gesture.maxPointers(1).activeOffsetX([-10, 10])}
      onSnapToItem={onIndexChange}
      style={{ width, height }}
      renderItem={({ item }) => (
        <ZoomablePhoto
          photo={item}
          isZoomed={item.id === zoomedPhotoId}
          onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? item.id : null)}
          onTap={onTap}
        />
      )}
    />
  );
}

interface ZoomablePhotoProps {
  photo: PhotoRead;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
}

function ZoomablePhoto({ photo, isZoomed, onZoomChange, onTap }: ZoomablePhotoProps) {
  const { t } = useTranslation('content');
  const windowSize = useWindowDimensions();
  const zoomRef = useRef<ResumableZoomRefType>(null);

  useEffect(() => {
    if (!isZoomed) zoomRef.current?.reset(false);
  }, [isZoomed]);

  const reportZoom = () =>
    onZoomChange((zoomRef.current?.getState().scale ?? 1) > MIN_ZOOMED_SCALE);

  return (
    <ResumableZoom
      ref={zoomRef}
      maxScale={MAX_SCALE}
      extendGestures
      panEnabled={isZoomed}
      onGestureEnd={reportZoom}
      onTap={onTap}
    >
      <Image
        source={photo.imageUrl}
        placeholder={photo.thumbUrl}
        placeholderContentFit="contain"
        contentFit="contain"
        // Decoding at the view's size would blur the zoomed photo.
        allowDownscaling={false}
        accessible
        accessibilityLabel={photo.caption || t('gallery.untitled')}
        draggable={false}
        style={fitContainer(photo.width / photo.height, windowSize)}
      />
    </ResumableZoom>
  );
}
