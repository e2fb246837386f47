import { useListStagesQuery } from '../../api/generated/endpoints';
import { joinDetails } from '../../utils/format';

import { useStageLabel } from './useStageLabel';

/** Returns the title of each of the event's stages by id, such as "Stage 2 · Salt Pan". */
export function useStageTitles(eventId: string): ReadonlyMap<string | null, string> {
  const { currentData: stages = [] } = useListStagesQuery({ eventId });
  const getStageLabel = useStageLabel();
  return new Map(
    stages.map(({ id, number, name }) => [id, joinDetails(getStageLabel(number), name)]),
  );
}
