import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui';
import { radius, shadows } from '../../theme';
import type { MapNoticeKind } from './getMapNotice';

interface MapNoticeProps {
  kind: MapNoticeKind;
  onRetry: () => void;
}

export const MapNotice = memo(function MapNotice({ kind, onRetry }: MapNoticeProps) {
  const { t } = useTranslation('map');
  const hasFailed = kind === 'failed' || kind === 'routeFailed';
  return (
    <View style={styles.notice}>
      <Banner
        tone={hasFailed || kind === 'stale' ? 'warning' : 'neutral'}
        message={t(`notice.${kind}`)}
        action={hasFailed ? { label: t('notice.retry'), onPress: onRetry } : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { flex: 1, overflow: 'hidden', borderRadius: radius.md, ...shadows.floating },
});
