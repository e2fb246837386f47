import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

import { useTheme } from '../../theme';

const FADE_DURATION_MS = 150;

interface PictureProps {
  url: string;
  /** A smaller copy that shows until `url` has loaded. */
  previewUrl?: string | null;
  style: StyleProp<ImageStyle>;
}

/** A decorative image that fills its frame. The text or control around it carries the label. */
export function Picture({ url, previewUrl, style }: PictureProps) {
  const { colors } = useTheme();
  return (
    <Image
      source={url}
      placeholder={previewUrl}
      placeholderContentFit="cover"
      // A recycled list row would otherwise show its previous image until this one loads.
      recyclingKey={url}
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      draggable={false}
      style={[{ backgroundColor: colors.surface }, style]}
    />
  );
}
