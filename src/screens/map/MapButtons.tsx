import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type StageRead, useListStagesQuery } from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { OptionSheet } from '../../components/form';
import { IconButton } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { CompetitorSearchSheet } from './CompetitorSearchSheet';
import type { Entrant } from './vehicles';

interface MapButtonsProps {
  eventId: string;
  entrants: Entrant[];
  stageId: string | undefined;
  onStageSelect: (stage: StageRead | undefined) => void;
  onCompetitorSelect: (competitorId: string) => void;
  onFit: () => void;
}

export const MapButtons = memo(function MapButtons(props: MapButtonsProps) {
  const { eventId, entrants, stageId, onStageSelect, onCompetitorSelect, onFit } = props;
  const { t } = useTranslation('map');
  const getStageTitle = useStageTitle();
  const format = useFormatters();
  const [openSheet, setOpenSheet] = useState<'search' | 'stages' | null>(null);
  const { currentData: stages = [] } = useListStagesQuery({ eventId });
  const stageOptions = stages
    .filter(({ routeId }) => routeId !== null)
    .map(({ id, number, name, lengthKm }) => ({
      value: id,
      label: getStageTitle({ number, name }),
      description: lengthKm === null ? undefined : format.distance(lengthKm),
    }));

  return (
    <View style={styles.column}>
      <IconButton
        variant="floating"
        icon="search-outline"
        label={t('search.title')}
        onPress={() => setOpenSheet('search')}
      />
      <IconButton variant="floating" icon="scan-outline" label={t('fitRoute')} onPress={onFit} />
      {stageOptions.some(({ value }) => value !== stageId) && (
        <IconButton
          variant="floating"
          icon="layers-outline"
          label={t('chooseStage')}
          onPress={() => setOpenSheet('stages')}
        />
      )}
      {openSheet === 'search' && (
        <CompetitorSearchSheet
          hasAutoFocus
          title={t('search.title')}
          entrants={entrants}
          onSelect={onCompetitorSelect}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <OptionSheet
        visible={openSheet === 'stages'}
        title={t('chooseStage')}
        options={stageOptions}
        value={stageId}
        onSelect={(id) => onStageSelect(stages.find((stage) => stage.id === id))}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ column: { marginLeft: 'auto', gap: spacing.sm } });
