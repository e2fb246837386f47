import { AppState } from 'react-native';

import { buildCredentials, buildUser } from '../../../../test/buildUser';
import {
  activeSharing,
  createCrewPhone,
  createSharingPhone,
} from '../../../../test/createCrewPhone';
import { respondWithError } from '../../../../test/FakeApi';
import type { Services } from '../../getServices';
import { getSosProgress } from '../outgoingSos';

const { userId, eventId } = activeSharing;
const notification = { title: 'Your SOS is active', body: 'Dustline keeps sending it.' };
const medicalSos = { userId, eventId, kind: 'medical', notification } as const;

const listProgress = ({ sos }: Pick<Services, 'sos'>) => sos.getState().outbox.map(getSosProgress);
const getClientId = ({ sos }: Pick<Services, 'sos'>) => sos.getState().outbox[0]?.clientId ?? '';

/** The services react to each other through subscriptions, whose work no caller awaits. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

afterEach(() => {
  AppState.currentState = 'active';
});

it('stays unsent while offline', async () => {
  const phone = await createCrewPhone();
  phone.network.setOnline(false);

  await phone.sos.raise(medicalSos);

  expect(listProgress(phone)).toEqual(['unsent']);
});

it('is delivered after a restart, by the location task, ahead of the queued fixes', async () => {
  const phone = await createSharingPhone();
  phone.network.setOnline(false);
  await phone.emitReading(0);
  await phone.sos.raise(medicalSos);
  phone.network.setOnline(true);

  const services = phone.launch();
  await phone.emitReading(10);

  expect(phone.server.receivedKinds).toEqual(['sos', 'fixes']);
  expect(listProgress(services)).toEqual(['open']);
});

it('carries a position that is too inaccurate for a fix', async () => {
  const phone = await createSharingPhone();
  await phone.emitReading(0, { accuracyM: 900 });

  await phone.sos.raise(medicalSos);

  expect(phone.server.sosReports).toMatchObject([{ position: { accuracyM: 900 } }]);
});

it('is sent although it cannot be stored', async () => {
  const phone = await createCrewPhone();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(phone.database, 'execute').mockRejectedValue(new Error('disk is full'));

  await phone.sos.raise(medicalSos);

  expect(listProgress(phone)).toEqual(['open']);
});

it("learns of race control's acknowledgement on refresh, under the same id", async () => {
  const phone = await createCrewPhone();
  await phone.sos.raise(medicalSos);
  phone.server.sosStatus = 'acknowledged';

  await phone.sos.refresh();

  expect(listProgress(phone)).toEqual(['acknowledged']);
  expect(new Set(phone.server.sosReports.map(({ clientId }) => clientId)).size).toBe(1);
});

it('reports a cancellation as pending until the server confirms it', async () => {
  const phone = await createCrewPhone();
  await phone.sos.raise(medicalSos);
  phone.network.setOnline(false);
  await phone.sos.cancel(getClientId(phone));
  expect(listProgress(phone)).toEqual(['cancelling']);

  phone.network.setOnline(true);
  await phone.sos.deliver();

  expect(listProgress(phone)).toEqual(['cancelled']);
});

it('sends a new SOS before the pending cancellation of the previous one', async () => {
  const phone = await createCrewPhone();
  phone.network.setOnline(false);
  await phone.sos.raise({ ...medicalSos, kind: 'mechanical' });
  await phone.sos.cancel(getClientId(phone));
  phone.network.setOnline(true);

  await phone.sos.raise(medicalSos);

  expect(phone.server.sosReports).toMatchObject([
    { kind: 'medical', isCancelled: false },
    { kind: 'mechanical', isCancelled: true },
  ]);
});

it('is no longer sent once race control has closed it', async () => {
  const phone = await createCrewPhone();
  phone.server.sosStatus = 'closed';
  await phone.sos.raise(medicalSos);

  await phone.sos.refresh();

  expect(phone.server.sosReports).toHaveLength(1);
});

it('raises one SOS for a double tap', async () => {
  const phone = await createCrewPhone();

  await Promise.all([phone.sos.raise(medicalSos), phone.sos.raise(medicalSos)]);

  expect(listProgress(phone)).toEqual(['open']);
});

describe('on a locked phone without the background permission', () => {
  async function raiseOfflineAndLock({ isSharing = false } = {}) {
    const phone = await createCrewPhone();
    phone.location.access.background = 'blocked';
    if (isSharing) await phone.sharing.start(activeSharing);
    phone.network.setOnline(false);
    await phone.sos.raise(medicalSos);
    await flushPromises();
    AppState.currentState = 'background';
    phone.network.setOnline(true);
    return phone;
  }

  it('is delivered by the location task with a new position, although sharing is off', async () => {
    const phone = await raiseOfflineAndLock();

    phone.launch();
    await phone.emitReading(10, { lat: 36.5 });

    expect(phone.server.sosReports).toMatchObject([{ position: { lat: 36.5 } }]);
  });

  it('records no fix while sharing is off', async () => {
    const phone = await raiseOfflineAndLock();

    await phone.emitReading(10);

    expect(phone.listStoredOffsets()).toEqual([]);
  });

  it('resends a delivered SOS, so that race control gets a position that came later', async () => {
    const phone = await raiseOfflineAndLock();
    await phone.sos.deliver();

    phone.launch();
    await phone.emitReading(10, { lat: 36.5 });

    expect(phone.server.sosReports).toMatchObject([
      { position: null },
      { position: { lat: 36.5 } },
    ]);
  });

  it('does not restart the location task from the background', async () => {
    const phone = await raiseOfflineAndLock();
    const startUpdates = jest.spyOn(phone.location, 'startBackgroundUpdates');

    phone.launch();
    await phone.emitReading(10);

    expect(startUpdates).not.toHaveBeenCalled();
  });

  it.each([false, true])(
    'stops the location task once closed, with isSharing=%s',
    async (isSharing) => {
      const phone = await raiseOfflineAndLock({ isSharing });
      phone.server.sosStatus = 'closed';

      await phone.emitReading(10);
      await flushPromises();

      expect(phone.location.notification).toBeNull();
    },
  );
});

describe('when the session changes', () => {
  async function raiseOffline() {
    const phone = await createCrewPhone();
    phone.network.setOnline(false);
    await phone.sos.raise(medicalSos);
    phone.network.setOnline(true);
    return phone;
  }

  async function expireSession(phone: Awaited<ReturnType<typeof raiseOffline>>) {
    phone.api.setResponse('POST /auth/refresh', respondWithError(401, 'token_invalid'));
    await phone.session.refreshAccessToken(buildCredentials().accessToken);
  }

  it('is removed by a sign-out', async () => {
    const phone = await raiseOffline();

    await phone.session.signOut();
    await flushPromises();

    expect(listProgress(phone)).toEqual([]);
  });

  it('is delivered once its account has signed in again after an expiry', async () => {
    const phone = await raiseOffline();
    await expireSession(phone);

    await phone.session.signIn(buildCredentials());
    await phone.sos.deliver();

    expect(listProgress(phone)).toEqual(['open']);
  });

  it("is removed by another account's sign-in after an expiry", async () => {
    const phone = await raiseOffline();
    await expireSession(phone);

    await phone.session.signIn(buildCredentials({ user: buildUser({ id: 'user-2' }) }));
    await flushPromises();

    expect(listProgress(phone)).toEqual([]);
  });
});
