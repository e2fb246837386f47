import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventRead, StageRead } from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { Badge, ListGroup, ListRow, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/format';

export function StageList({ stages, event }: { stages: StageRead[]; event: EventRead }) {
  const { t } = useTranslation('content');
  const format = useFormatters();
  const getStageLabel = useStageLabel();
  const liveStageId = event.status === 'live' ? event.currentStage?.id : undefined;

  const renderState = ({ id, status, lengthKm }: StageRead) => {
    if (status === 'cancelled') return <Badge label={t('info.cancelled')} />;
    return (
      <View style={styles.state}>
        {id === liveStageId && <Badge tone="live" label={t('streams.live')} />}
        {lengthKm !== null && <Text variant="bodyBold">{format.distance(lengthKm)}</Text>}
      </View>
    );
  };

  return (
    <ListGroup title={t('info.facts.stages')}>
      {stages.map((stage) => (
        <ListRow
          key={stage.id}
          title={stage.name}
          subtitle={joinDetails(getStageLabel(stage.number), format.date(stage.date, 'weekday'))}
          trailing={renderState(stage)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'flex-end', gap: 2 } });
