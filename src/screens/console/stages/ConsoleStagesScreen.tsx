import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListStagesQuery, type StageRead } from '../../../api/generated/endpoints';
import { useStageLabel } from '../../../components/event/useStageLabel';
import { Badge, ListGroup, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/format';
import { ItemListScreen } from '../editing/ItemListScreen';

export function ConsoleStagesScreen({ route, navigation }: RootScreenProps<'ConsoleStages'>) {
  const { eventId } = route.params;
  const query = useListStagesQuery({ eventId });
  return (
    <ItemListScreen
      section="stages"
      icon="git-branch-outline"
      eventId={eventId}
      query={query}
      isEmpty={(stages) => stages.length === 0}
      onAdd={() => navigation.navigate('StageEditor', { eventId })}
    >
      {(stages) => stages.map((stage) => <StageCard key={stage.id} stage={stage} />)}
    </ItemListScreen>
  );
}

function StageCard({ stage }: { stage: StageRead }) {
  const { t } = useTranslation('console');
  const getStageLabel = useStageLabel();
  const navigation = useNavigation();
  const format = useFormatters();
  const { id: stageId, eventId, lengthKm } = stage;
  const openRoute = () => navigation.navigate('RouteEditor', { eventId, stageId });
  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        tone="neutral"
        title={stage.name}
        subtitle={joinDetails(getStageLabel(stage.number), format.date(stage.date, 'weekday'))}
        trailing={
          stage.status === 'cancelled' && <Badge label={t('stages.cancelled')} tone="danger" />
        }
        onPress={() => navigation.navigate('StageEditor', { eventId, stageId })}
      />
      {lengthKm === null ? (
        <ListRow
          icon="cloud-upload-outline"
          tone="warning"
          title={t('stages.uploadRoute')}
          subtitle={t('stages.noRoute')}
          onPress={openRoute}
        />
      ) : (
        <ListRow
          icon="git-branch-outline"
          tone="info"
          title={t('stages.route')}
          value={format.distance(lengthKm)}
          onPress={openRoute}
        />
      )}
    </ListGroup>
  );
}
