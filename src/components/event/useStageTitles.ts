import { useListStagesQuery } from '../../api/generated/endpoints';

import { useStageTitle } from './useStageTitle';

/** Returns the title of each of the event's stages by id, such as "Stage 2 · Salt Pan". */
export function useStageTitles(eventId: string): ReadonlyMap<string | null, string> {
  const { currentData: stages = [] } = useListStagesQuery({ eventId });
  const getStageTitle = useStageTitle();
  return new Map(stages.map((stage) => [stage.id, getStageTitle(stage)]));
}
