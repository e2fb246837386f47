import { type RefObject, useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { RallyMapHandle } from '../../components/map/RallyMap';
import type { PositionsById } from '../../hooks/useLivePositions';

/** Close enough to tell a vehicle from its neighbours on the stage. */
const MIN_FOCUS_ZOOM = 11.5;

interface Selection {
  competitorId: string;
  minZoom: number;
}

/** Holds the selected competitor, and keeps its marker in view above the sheet. */
export function useVehicleFocus(
  mapRef: RefObject<RallyMapHandle | null>,
  positions: PositionsById,
) {
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isFollowing, setIsFollowing] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const position = selection ? positions.get(selection.competitorId) : undefined;

  const centerOnVehicle = useEffectEvent((minZoom: number) => {
    const map = mapRef.current;
    if (position) map?.centerOn(position, Math.max(map.getZoom(), minZoom));
  });

  const hasPosition = position !== undefined;
  useEffect(() => {
    if (selection) centerOnVehicle(selection.minZoom);
  }, [selection, hasPosition, sheetHeight]);

  useEffect(() => {
    if (isFollowing) centerOnVehicle(MIN_FOCUS_ZOOM);
  }, [isFollowing]);

  useEffect(() => {
    if (isFollowing) centerOnVehicle(0);
  }, [isFollowing, position]);

  const changeSelection = useCallback((nextSelection: Selection | null) => {
    setSelection(nextSelection);
    setIsFollowing(false);
  }, []);

  return {
    selectedId: selection?.competitorId,
    isFollowing,
    setIsFollowing,
    sheetHeight: selection ? sheetHeight : 0,
    setSheetHeight,
    /** For a marker that the user can already see: the zoom stays. */
    selectVehicle: useCallback(
      (competitorId: string) => changeSelection({ competitorId, minZoom: 0 }),
      [changeSelection],
    ),
    zoomToVehicle: useCallback(
      (competitorId: string) => changeSelection({ competitorId, minZoom: MIN_FOCUS_ZOOM }),
      [changeSelection],
    ),
    clearSelection: useCallback(() => changeSelection(null), [changeSelection]),
  };
}
