import type { PackRead } from '../src/api/generated/endpoints';
import type { Services } from '../src/services/getServices';
import { buildPack, buildRoute } from './buildRoute';
import type { FakeAdapters } from './createFakeAdapters';

/** Publishes a pack on the fake server and downloads it for the stage `stageId`. */
export function downloadPack(
  adapters: FakeAdapters,
  offlinePacks: Services['offlinePacks'],
  stageId: string,
  packFields: Partial<PackRead> = {},
) {
  const route = buildRoute();
  const { pack, archive } = buildPack(route, packFields);
  adapters.api.setResponse(`POST /routes/${route.id}/pack`, pack);
  adapters.files.remoteFiles.set(adapters.apiUrl + pack.url, archive);
  return offlinePacks.download({
    eventId: 'event-1',
    eventName: 'Badwater 500',
    stageId,
    stageNumber: 3,
    stageName: 'Funeral Peak',
    stageDate: '2027-03-11',
    routeId: route.id,
  });
}
