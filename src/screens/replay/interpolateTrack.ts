import type { ReplayTrack } from '../../api/generated/endpoints';
import type { GeoPoint } from '../../utils/geo';
import { wrapLongitude } from '../../utils/mapCamera';

/** Across a longer gap the vehicle waits at its last fix, instead of gliding over the map. */
const MAX_INTERPOLATION_GAP_S = 20 * 60;

/** Returns the position at `timeS`. Outside the track's times, that is its first or last fix. */
export function interpolateTrack({ timesS, lats, lngs }: ReplayTrack, timeS: number): GeoPoint {
  const index = Math.max(
    0,
    timesS.findLastIndex((each) => each <= timeS),
  );
  const [fromS = 0, toS = fromS] = timesS.slice(index, index + 2);
  const [fromLat = 0, toLat = fromLat] = lats.slice(index, index + 2);
  const [fromLng = 0, toLng = fromLng] = lngs.slice(index, index + 2);
  const isMoving = fromS < timeS && timeS < toS && toS - fromS <= MAX_INTERPOLATION_GAP_S;
  if (!isMoving) return { lat: fromLat, lng: fromLng };

  const fraction = (timeS - fromS) / (toS - fromS);
  return {
    lat: fromLat + (toLat - fromLat) * fraction,
    lng: wrapLongitude(fromLng + (wrapLongitude(toLng, fromLng) - fromLng) * fraction),
  };
}
