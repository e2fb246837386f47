import { buildCredentials, buildUser } from '../../../../test/buildUser';
import { createSharingPhone, START_TIME_MS } from '../../../../test/createCrewPhone';
import { respondWithError } from '../../../../test/FakeApi';
import { buildReading } from '../../../../test/FakeLocation';
import { FIXES_ROUTE } from '../../../../test/FakeRaceServer';
import type { FixBatch } from '../../../api/generated/endpoints';

function buildBacklog(length: number) {
  return Array.from({ length }, (_, index) =>
    buildReading({ timestampMs: START_TIME_MS + index * 10_000 }),
  );
}

it('uploads a backlog in batches of 200 with the battery level', async () => {
  const { api, sharing } = await createSharingPhone();

  await sharing.handleReadings(buildBacklog(450));

  const batches = api.getRequests(FIXES_ROUTE).map(({ body }) => body as FixBatch);
  expect(batches.map(({ fixes, batteryPercent }) => [fixes.length, batteryPercent])).toEqual([
    [200, 87],
    [200, 87],
    [50, 87],
  ]);
});

it('sends one batch of 20 after a failure', async () => {
  const { api, network, sharing } = await createSharingPhone();
  network.setOnline(false);
  await sharing.handleReadings(buildBacklog(300));
  network.setOnline(true);
  const failedRequestCount = api.getRequests(FIXES_ROUTE).length;

  await sharing.upload();

  const requests = api.getRequests(FIXES_ROUTE).slice(failedRequestCount);
  expect(requests.map(({ body }) => (body as FixBatch).fixes.length)).toEqual([20, 200, 80]);
});

it('uses the socket while it is connected', async () => {
  const phone = await createSharingPhone();
  phone.socket.connect();

  await phone.emitReading(0);

  expect(phone.listStoredOffsets()).toEqual([0]);
  expect(phone.api.getRequests(FIXES_ROUTE)).toEqual([]);
});

it('retries by HTTP after the socket fails', async () => {
  const phone = await createSharingPhone();
  phone.socket.connect();
  phone.socket.acknowledgements.fix = () => ({ ok: false, code: 'internal_error' });
  await phone.emitReading(0);

  await phone.sharing.upload();

  expect(phone.listStoredOffsets()).toEqual([0]);
});

it.each([
  ['a server error', respondWithError(503, 'service_unavailable')],
  ['a rate limit', respondWithError(429, 'rate_limited')],
  ["a captive portal's page", () => new Response('<html>Log in</html>')],
  ["a proxy's 403", () => new Response('Forbidden', { status: 403 })],
  ['a 200 that is no acknowledgement', () => ({})],
])('keeps the fix after %s', async (_, response) => {
  const phone = await createSharingPhone();
  phone.api.setResponse(FIXES_ROUTE, response);

  await phone.emitReading(0);

  expect(phone.sharing.getState()).toMatchObject({ queuedFixCount: 1, isUploadFailing: true });
});

it('keeps recording while the sign-in is expired, and uploads after the next sign-in', async () => {
  const phone = await createSharingPhone();
  phone.api.setResponse('POST /auth/refresh', respondWithError(401, 'token_expired'));
  await phone.session.refreshAccessToken('access-1');
  await phone.emitReading(0);

  await phone.session.signIn(buildCredentials());
  await phone.sharing.resume();

  expect(phone.listStoredOffsets()).toEqual([0]);
});

it("never uploads one account's fixes as another account", async () => {
  const phone = await createSharingPhone();
  phone.network.setOnline(false);
  await phone.emitReading(0);
  phone.network.setOnline(true);

  await phone.session.signIn(buildCredentials({ user: buildUser({ id: 'user-2' }) }));
  await phone.sharing.resume();

  expect(phone.listStoredOffsets()).toEqual([]);
});

it('discards a refused fix, and reports a clock that is ahead', async () => {
  const phone = await createSharingPhone();
  phone.api.setResponse(FIXES_ROUTE, { isEventLive: true, refused: [{ reason: 'in_future' }] });

  await phone.emitReading(0);

  expect(phone.sharing.getState()).toMatchObject({ queuedFixCount: 0, isClockAhead: true });
});

it('stops sharing when the user is no longer a competitor', async () => {
  const phone = await createSharingPhone();
  phone.api.setResponse(FIXES_ROUTE, respondWithError(403, 'not_competitor'));

  await phone.emitReading(0);

  expect(phone.sharing.getState()).toMatchObject({
    queuedFixCount: 0,
    stopReason: 'notCompetitor',
  });
});

it('uploads the whole backlog of an event that has ended, and stops sharing', async () => {
  const phone = await createSharingPhone();
  phone.server.isEventLive = false;
  const readings = Array.from({ length: 250 }, (_, index) =>
    buildReading({ timestampMs: START_TIME_MS + index * 10_000 }),
  );

  await phone.sharing.handleReadings(readings);

  expect(phone.server.fixTimes.size).toBe(250);
  expect(phone.location.notification).toBeNull();
});

it("learns of the event's end without a usable position", async () => {
  const phone = await createSharingPhone();
  phone.server.isEventLive = false;

  await phone.emitReading(0, { accuracyM: 2000 });

  expect(phone.sharing.getState().stopReason).toBe('eventEnded');
});
