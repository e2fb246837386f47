import { useStageTitle } from '../../components/event/useStageTitle';
import type { PackStage } from '../../services/packs/types';

export function usePackStageTitle(): (stage: PackStage) => string {
  const getStageTitle = useStageTitle();
  return ({ stageNumber, stageName }) => getStageTitle({ number: stageNumber, name: stageName });
}
