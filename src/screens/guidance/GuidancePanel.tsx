import { useSyncExternalStore } from 'react';

import type { MapPack } from '../../components/map/useMapTiles';
import type { Guidance } from '../../services/guidance/createGuidance';
import { GuidanceMap } from './GuidanceMap';
import { SecondaryInstruments } from './SecondaryInstruments';
import { TargetInstrument } from './TargetInstrument';
import { usePositionFeed } from './usePositionFeed';

export function GuidancePanel({ guidance, mapPack }: { guidance: Guidance; mapPack?: MapPack }) {
  const state = useSyncExternalStore(guidance.subscribe, guidance.getState);
  const hasSignal = usePositionFeed(guidance) && state.reading !== null;

  return (
    <>
      <TargetInstrument state={state} hasSignal={hasSignal} />
      <SecondaryInstruments state={state} hasSignal={hasSignal} />
      <GuidanceMap course={guidance.course} state={state} pack={mapPack} />
    </>
  );
}
