import { useTranslation } from 'react-i18next';

import {
  useListStreamsQuery,
  useUpdateStreamMutation,
  type StreamRead,
} from '../../../api/generated/endpoints';
import { useStageTitles } from '../../../components/event/useStageTitles';
import { QueryView } from '../../../components/feedback/QueryView';
import { showErrorToast } from '../../../components/feedback/toast';
import { ScrollContent } from '../../../components/layout';
import { EmptyState, ListGroup, ListRow, SkeletonList, SwitchRow } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';

import { ConsoleListScreen } from '../editing/ConsoleListScreen';

export function ConsoleStreamsScreen({ route, navigation }: RootScreenProps<'ConsoleStreams'>) {
  const { t } = useTranslation('content');
  const { eventId } = route.params;
  const query = useListStreamsQuery({ eventId });
  const stageTitles = useStageTitles(eventId);
  return (
    <ConsoleListScreen
      eventId={eventId}
      title={t('streamConsole.title')}
      addAction={{
        label: t('streamEditor.addTitle'),
        onPress: () => navigation.navigate('StreamEditor', { eventId }),
      }}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList />}
        isEmpty={(streams) => streams.length === 0}
        empty={
          <EmptyState
            icon="videocam-outline"
            title={t('streams.empty.title')}
            message={t('streamConsole.emptyMessage')}
          />
        }
      >
        {(streams) => (
          <ScrollContent onRefresh={query.refetch}>
            {streams.map((stream) => (
              <ListGroup key={stream.id}>
                <ListRow
                  icon={stream.isLive ? 'videocam' : 'videocam-off-outline'}
                  tone={stream.isLive ? 'danger' : 'neutral'}
                  title={stream.title}
                  subtitle={stageTitles.get(stream.stageId)}
                  onPress={() =>
                    navigation.navigate('StreamEditor', { eventId, streamId: stream.id })
                  }
                />
                <LiveSwitch stream={stream} />
              </ListGroup>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </ConsoleListScreen>
  );
}

function LiveSwitch({ stream }: { stream: StreamRead }) {
  const { t } = useTranslation('console');
  const [updateStream, update] = useUpdateStreamMutation();
  // The switch shows the requested state from the press until the list has the saved version.
  const saved = update.data && update.data.version > stream.version ? update.data : stream;
  const requestedState = update.isLoading ? update.originalArgs?.streamUpdate.isLive : undefined;

  const setIsLive = (isLive: boolean) =>
    updateStream({ streamId: stream.id, streamUpdate: { isLive, version: saved.version } })
      .unwrap()
      .catch(showErrorToast);

  return (
    <SwitchRow
      title={t('fields.isLive')}
      value={requestedState ?? saved.isLive}
      disabled={update.isLoading}
      onValueChange={setIsLive}
    />
  );
}
