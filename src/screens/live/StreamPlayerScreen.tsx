import { useState } from 'react';

import { isNetworkError } from '../../api/errors';
import { useListStreamsQuery } from '../../api/generated/endpoints';
import { useStageTitles } from '../../components/event/useStageTitles';
import { QueryError } from '../../components/feedback/QueryError';
import { MediaScreen } from '../../components/media/MediaScreen';
import { MediaSpinner } from '../../components/media/MediaSpinner';
import { useEventRoom } from '../../hooks/useEventRoom';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/types';

import { StreamPlayer } from './StreamPlayer';
import { StreamUnavailable } from './StreamUnavailable';

export function StreamPlayerScreen({ route }: RootScreenProps<'StreamPlayer'>) {
  const { eventId, streamId } = route.params;
  const query = useListStreamsQuery({ eventId });
  const stageTitles = useStageTitles(eventId);
  const { isDataSaverEnabled } = useSettings();
  const [attemptCount, setAttemptCount] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  useEventRoom(eventId);

  const stream = query.currentData?.find(({ id }) => id === streamId);
  if (!stream) {
    return (
      <MediaScreen>
        {query.isFetching && <MediaSpinner />}
        {!query.isFetching &&
          (query.isError && !isNetworkError(query.error) ? (
            <QueryError error={query.error} onRetry={query.refetch} />
          ) : (
            <StreamUnavailable isLive={false} onRetry={query.refetch} />
          ))}
      </MediaScreen>
    );
  }
  return (
    <StreamPlayer
      key={`${attemptCount} ${isDataSaverEnabled} ${stream.hlsUrl}`}
      stream={stream}
      stageTitle={stageTitles.get(stream.stageId)}
      isDataSaverEnabled={isDataSaverEnabled}
      isMuted={isMuted}
      onMutedChange={setIsMuted}
      onRestart={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
