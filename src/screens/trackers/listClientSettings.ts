import type { TFunction } from 'i18next';

import type { TrackerKey } from '../../api/generated/endpoints';

export const TRACKER_CLIENTS = [
  { value: 'traccar', label: 'Traccar' },
  { value: 'osmand', label: 'OsmAnd' },
  { value: 'owntracks', label: 'OwnTracks' },
] as const;

export type TrackerClient = (typeof TRACKER_CLIENTS)[number]['value'];

/** OsmAnd replaces each numbered placeholder with a value of the fix. */
const OSMAND_PARAMETERS = 'lat={0}&lon={1}&timestamp={2}&speed={5}&bearing={6}';

/** Returns the settings to enter in each client. Traccar's labels are those of its own app. */
export function listClientSettings(
  { key, osmandUrl, owntracksUrl }: TrackerKey,
  intervalS: number,
  t: TFunction<'control'>,
): Record<TrackerClient, [label: string, value: string][]> {
  const interval: [string, string] = [t('setup.client.interval'), String(intervalS)];
  return {
    traccar: [
      [t('setup.client.deviceId'), key],
      [t('setup.client.serverUrl'), osmandUrl],
      [t('setup.client.accuracy'), t('setup.client.highest')],
      interval,
      // With stop detection, a parked vehicle would show as having no signal.
      [t('setup.client.stopDetection'), t('setup.client.off')],
    ],
    osmand: [
      [t('setup.client.webAddress'), `${osmandUrl}?id=${key}&${OSMAND_PARAMETERS}`],
      interval,
    ],
    owntracks: [
      [t('setup.client.connectionMode'), 'HTTP'],
      [t('setup.client.serverUrl'), owntracksUrl],
      [t('setup.client.username'), t('setup.client.raceNumber')],
      [t('setup.client.password'), key],
      [t('setup.client.monitoringMode'), 'Move'],
      interval,
    ],
  };
}
