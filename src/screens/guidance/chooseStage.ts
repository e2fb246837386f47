import type { OpenedStage } from '../../store/guidanceSlice';
import type { NavigableStage, NavigableStages } from './useNavigableStages';

/**
 * Returns the stage to open. The date outranks the event's current stage, because a phone
 * that has been offline since yesterday still has yesterday's.
 */
export function chooseStage(
  { stages, currentStageId }: NavigableStages,
  lastOpened: OpenedStage | null,
  today: string,
): NavigableStage | undefined {
  const findStage = (candidates: NavigableStage[], stageId?: string) =>
    candidates.find((stage) => stage.stageId === stageId);
  const todaysStages = stages.filter((stage) => stage.stageDate === today);

  return (
    findStage(stages, lastOpened?.date === today ? lastOpened.stageId : undefined) ??
    findStage(todaysStages, currentStageId) ??
    todaysStages[0] ??
    findStage(stages, currentStageId) ??
    stages[0]
  );
}
