import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StreamRead } from '../../api/generated/endpoints';
import { Picture } from '../../components/media/Picture';
import { PlayDisc } from '../../components/media/PlayDisc';
import { Card, Icon, Text } from '../../components/ui';
import { createStyles, radius, spacing } from '../../theme';

import { StreamBadge } from './StreamBadge';

interface StreamCardProps {
  stream: StreamRead;
  stageTitle: string | undefined;
  posterUrl: string | null;
  onPress: () => void;
}

/** A live stream gets a large poster, an offline one a compact row. */
export function StreamCard({ stream, stageTitle, posterUrl, onPress }: StreamCardProps) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const { title, isLive } = stream;
  const state = t(isLive ? 'streams.live' : 'streams.offline');
  return (
    <Card
      isPadded={false}
      accessibilityLabel={[title, stageTitle, state].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, !isLive && styles.compactCard]}
    >
      <View style={[styles.poster, isLive ? styles.largePoster : styles.compactPoster]}>
        {posterUrl && (
          <Picture url={posterUrl} style={[StyleSheet.absoluteFill, !isLive && styles.dimmed]} />
        )}
        {isLive ? (
          <>
            <View style={styles.badge}>
              <StreamBadge isLive />
            </View>
            <PlayDisc />
          </>
        ) : (
          <Icon name="videocam-off-outline" size={24} color="onMedia" />
        )}
      </View>
      <View style={[styles.texts, isLive ? styles.largeTexts : styles.compactTexts]}>
        {!isLive && <StreamBadge isLive={false} />}
        <Text variant={isLive ? 'subheading' : 'bodyBold'} numberOfLines={3}>
          {title}
        </Text>
        {stageTitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {stageTitle}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginBottom: spacing.md },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  poster: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  largePoster: { aspectRatio: 16 / 9 },
  compactPoster: { width: 104, height: 72, borderRadius: radius.md },
  dimmed: { opacity: 0.45 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  texts: { gap: 2 },
  largeTexts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactTexts: { flex: 1, gap: spacing.xs },
}));
