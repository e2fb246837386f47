import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListRoutesQuery } from '../../api/generated/endpoints';
import { Button, IconButton, IconTile, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { PackDownload, PackStage, StoredPack } from '../../services/packs/types';
import { spacing } from '../../theme';
import { PackDownloadStatus } from './PackDownloadStatus';
import { usePackStatus } from './usePackStatus';
import { PackStatusLabel } from './PackStatusLabel';
import { usePackStageTitle } from './usePackStageTitle';

interface OfflinePackRowProps {
  stage: PackStage;
  pack?: StoredPack;
  download?: PackDownload;
  onDelete: (pack: StoredPack) => void;
}

export function OfflinePackRow({ stage, pack, download, onDelete }: OfflinePackRowProps) {
  const { t } = useTranslation('guidance');
  const format = useFormatters();
  const navigation = useNavigation();
  const { offlinePacks } = useServices();
  const title = usePackStageTitle()(stage);
  const getPackStatus = usePackStatus();
  const { eventId, stageId } = stage;
  const route = useListRoutesQuery({ eventId }).currentData?.find(
    (each) => each.stageId === stageId,
  );
  const status = getPackStatus(pack, route);
  const startDownload = () =>
    void offlinePacks.download({ ...stage, routeId: route?.id ?? stage.routeId });

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Touchable
          onPress={() => navigation.navigate('Navigation', { eventId, stageId })}
          style={styles.link}
        >
          <IconTile icon="map-outline" tone={pack ? 'accent' : 'neutral'} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            {pack && (
              <>
                <Text variant="caption" color="textSecondary">
                  {t('packs.details', {
                    size: format.fileSize(pack.sizeBytes),
                    dateTime: format.dateTime(pack.downloadedAt),
                  })}
                </Text>
                <PackStatusLabel status={status} />
              </>
            )}
          </View>
        </Touchable>
        {pack && (
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('packs.deleteLabel', { title })}
            onPress={() => onDelete(pack)}
          />
        )}
      </View>
      {download && <PackDownloadStatus download={download} onRetry={startDownload} />}
      {!download && status === 'outdated' && (
        <Button
          label={t('pack.downloadUpdate')}
          icon="cloud-download-outline"
          variant="secondary"
          size="small"
          onPress={startDownload}
          style={styles.update}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  summary: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  update: { marginRight: spacing.md },
});
