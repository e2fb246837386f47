import { joinDetails } from '../../utils/format';
import { useStageLabel } from './useStageLabel';

/** Returns a function that gives a stage's full title: "Stage 3 · Funeral Peak". */
export function useStageTitle(): (stage: { number: number; name: string }) => string {
  const getStageLabel = useStageLabel();
  return ({ number, name }) => joinDetails(getStageLabel(number), name);
}
