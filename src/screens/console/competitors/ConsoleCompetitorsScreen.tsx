import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CompetitorList } from '../../../components/competitor/CompetitorList';
import { Header, Screen } from '../../../components/layout';
import { FullWidthRow } from '../../../components/layout/FullWidthRow';
import { Button, IconButton, ListRow, NumberPlate } from '../../../components/ui';
import { useDownload } from '../../../hooks/useDownload';
import type { RootScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/format';
import { useConsoleEvent } from '../useConsoleEvent';

export function ConsoleCompetitorsScreen({
  route,
  navigation,
}: RootScreenProps<'ConsoleCompetitors'>) {
  const { t } = useTranslation('console');
  const { eventId } = route.params;
  const event = useConsoleEvent(eventId).currentData;
  const { startDownload, isDownloading } = useDownload();

  const exportButton = event && event.competitorCount > 0 && (
    <IconButton
      icon="download-outline"
      label={t('competitors.export')}
      disabled={isDownloading}
      onPress={() =>
        startDownload({
          path: `/events/${eventId}/competitors/export`,
          fileName: t('competitors.exportFileName', { name: event.name }),
        })
      }
    />
  );

  return (
    <Screen
      header={
        <Header title={t('competitors.title')} subtitle={event?.name} trailing={exportButton} />
      }
      footer={
        <>
          <Button
            label={t('competitors.import')}
            icon="document-attach-outline"
            variant="secondary"
            onPress={() => navigation.navigate('EntryListImport', { eventId })}
            style={styles.button}
          />
          <Button
            label={t('competitors.addShort')}
            accessibilityLabel={t('competitors.add')}
            icon="add"
            onPress={() => navigation.navigate('CompetitorEditor', { eventId })}
            style={styles.button}
          />
        </>
      }
    >
      <CompetitorList
        eventId={eventId}
        emptyMessage={t('competitors.emptyMessage')}
        renderRow={({ id: competitorId, raceNumber, name, vehicle }, category) => (
          <FullWidthRow>
            <ListRow
              leading={<NumberPlate raceNumber={raceNumber} color={category?.colour} />}
              title={name}
              subtitle={joinDetails(category?.name, vehicle)}
              onPress={() => navigation.navigate('CompetitorEditor', { eventId, competitorId })}
            />
          </FullWidthRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
