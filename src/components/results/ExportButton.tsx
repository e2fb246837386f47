import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ExportFormat } from '../../api/generated/endpoints';
import { useDownload } from '../../hooks/useDownload';
import { serializeParams } from '../../services/http/serializeParams';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { joinDetails } from '../../utils/format';
import { IconButton, ListGroup, ListRow, Sheet } from '../ui';

interface ExportButtonProps {
  /** The API path of the table, without `/export`. */
  path: string;
  params?: Record<string, string | null>;
  /** Titles the sheet and names the file. */
  nameParts: string[];
}

export function ExportButton({ path, params, nameParts }: ExportButtonProps) {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const { startDownload, isDownloading } = useDownload();
  const [isOpen, setIsOpen] = useState(false);

  function exportTable(format: ExportFormat) {
    setIsOpen(false);
    void startDownload({
      path: `${path}/export?${serializeParams({ ...params, format })}`,
      fileName: `${nameParts.join(' ')}.${format}`,
    });
  }

  if (isDownloading) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('export.preparing')}
        color={colors.accent}
        style={styles.indicator}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="download-outline"
        color="textSecondary"
        label={t('export.action')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('export.action')} onClose={() => setIsOpen(false)}>
        <ListGroup title={joinDetails(...nameParts)}>
          {(['pdf', 'csv'] as const).map((format) => (
            <ListRow
              key={format}
              icon={format === 'pdf' ? 'print-outline' : 'grid-outline'}
              title={t(`export.${format}.title`)}
              subtitle={t(`export.${format}.subtitle`)}
              onPress={() => exportTable(format)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
