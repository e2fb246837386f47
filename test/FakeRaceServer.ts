import type { FixBatch, SosReport, SosStatus } from '../src/api/generated/endpoints';
import type { FakeAdapters } from './createFakeAdapters';
import { respondWithError } from './FakeApi';

export const EVENT_ID = 'event-1';
export const FIXES_ROUTE = `POST /events/${EVENT_ID}/fixes`;

/** The server's side of fix uploads and SOS reports for one event. */
export class FakeRaceServer {
  /** In order of first arrival; like the real table, it holds a resent fix once. */
  readonly fixTimes = new Set<number>();
  readonly sosReports: (SosReport & { clientId: string })[] = [];
  readonly receivedKinds: ('fixes' | 'sos')[] = [];
  isEventLive = true;
  sosStatus: SosStatus = 'open';

  receiveFixes({ fixes }: FixBatch) {
    this.receivedKinds.push('fixes');
    fixes.forEach((fix) => fix && this.fixTimes.add(Date.parse(fix.recordedAt)));
    const lastAcceptedAt = fixes.at(-1)?.recordedAt ?? null;
    return { lastAcceptedAt, refused: [], isEventLive: this.isEventLive };
  }

  /** Answers the requests of `adapters`, whose `fetch` it wraps because SOS paths hold a random id. */
  attach(adapters: FakeAdapters) {
    const { api, socket, fetch } = adapters;
    api.setResponse(FIXES_ROUTE, (request) =>
      request.accessToken
        ? this.receiveFixes(request.body as FixBatch)
        : respondWithError(401, 'sign_in_required')(request),
    );
    socket.acknowledgements.fix = (batch: FixBatch) => ({ ok: true, ...this.receiveFixes(batch) });
    adapters.fetch = (request) => {
      const { pathname } = new URL(request.url);
      const clientId = pathname.split(`/events/${EVENT_ID}/sos/`)[1];
      if (clientId) {
        api.setResponse(`PUT ${pathname}`, ({ body }) =>
          this.receiveSos(clientId, body as SosReport),
        );
      }
      return fetch(request);
    };
  }

  private receiveSos(clientId: string, report: SosReport) {
    this.receivedKinds.push('sos');
    this.sosReports.push({ ...report, clientId });
    return { status: report.isCancelled ? 'cancelled' : this.sosStatus };
  }
}
