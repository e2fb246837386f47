import { buildCredentials, buildUser } from '../../../../test/buildUser';
import {
  activeSharing,
  createCrewPhone,
  createSharingPhone,
  START_TIME_MS,
} from '../../../../test/createCrewPhone';
import { buildReading } from '../../../../test/FakeLocation';

const range = (length: number) => Array.from({ length }, (_, index) => index);

describe('cadence', () => {
  it.each([
    [80, [0, 10, 20, 30, 40, 50]],
    [5.1, [0, 10, 20, 30, 40, 50]],
    [5, [0, 30]],
    [null, [0, 30]],
  ])('turns 60 readings at 1 Hz and %p km/h into fixes at %j s', async (speedKmh, expected) => {
    const phone = await createSharingPhone();

    for (const second of range(60)) await phone.emitReading(second, { speedKmh });

    expect(phone.listStoredOffsets()).toEqual(expected);
  });

  it('drops a reading whose accuracy is unknown or above 100 m', async () => {
    const phone = await createSharingPhone();

    await phone.emitReading(0, { accuracyM: 100.5 });
    await phone.emitReading(1, { accuracyM: null });
    await phone.emitReading(2, { accuracyM: 100 });

    expect(phone.listStoredOffsets()).toEqual([2]);
  });

  it('drops a cached reading that reappears', async () => {
    const phone = await createSharingPhone();

    for (const second of [0, 20, 5, 20]) await phone.emitReading(second);

    expect(phone.listStoredOffsets()).toEqual([0, 20]);
  });

  it('keeps recording after the clock is corrected by a year', async () => {
    const phone = await createSharingPhone();

    for (const second of [31_536_000, 0, 10]) await phone.emitReading(second);

    expect(phone.listStoredOffsets()).toEqual([31_536_000, 0, 10]);
  });

  it('sorts and deduplicates overlapping deliveries', async () => {
    const phone = await createSharingPhone();
    const readings = [20, 0, 10].map((s) =>
      buildReading({ timestampMs: START_TIME_MS + s * 1000 }),
    );

    await Promise.all([readings, readings].map(phone.sharing.handleReadings));

    expect(phone.listStoredOffsets()).toEqual([0, 10, 20]);
  });
});

it('drops the oldest fixes when the queue exceeds 2,000, and counts them', async () => {
  const phone = await createSharingPhone();
  const readings = range(2003).map((index) =>
    buildReading({ timestampMs: START_TIME_MS + index * 10_000 }),
  );

  await phone.sharing.handleReadings(readings);

  expect(phone.listStoredOffsets()).toEqual(range(2000).map((index) => (index + 3) * 10));
  expect(phone.sharing.getState().droppedFixCount).toBe(3);
});

it('warns while storage fails and records again once it recovers', async () => {
  const phone = await createSharingPhone();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.database, 'execute').mockRejectedValueOnce(new Error('disk is full'));

  await phone.emitReading(0);
  expect(phone.sharing.getState().isStorageFailing).toBe(true);
  await phone.emitReading(1);

  expect(phone.sharing.getState().isStorageFailing).toBe(false);
  expect(phone.listStoredOffsets()).toEqual([1]);
});

describe('location source', () => {
  it('uses only the foreground watcher without the background permission', async () => {
    const { location, sharing } = await createCrewPhone();
    location.access.background = 'blocked';

    await sharing.start(activeSharing);

    expect([location.watchers.size, location.notification]).toEqual([1, null]);
  });

  it('switches to the background task once the permission is granted', async () => {
    const { location, sharing } = await createCrewPhone();
    location.access.background = 'blocked';
    await sharing.start(activeSharing);
    location.access.background = 'granted';

    await sharing.resume();

    expect([location.watchers.size, location.notification]).toEqual([
      0,
      activeSharing.notification,
    ]);
  });

  it('resumes after a restart', async () => {
    const { location, launch } = await createSharingPhone();
    await location.stopBackgroundUpdates();

    await launch().sharing.resume();

    expect(location.notification).toEqual(activeSharing.notification);
  });

  it('stops at sign-out', async () => {
    const phone = await createSharingPhone();

    await phone.session.signOut();
    await phone.emitReading(0);

    expect(phone.location.notification).toBeNull();
  });

  it('stops when another account signs in', async () => {
    const { location, session, sharing } = await createSharingPhone();
    await session.signIn(buildCredentials({ user: buildUser({ id: 'user-2' }) }));

    await sharing.resume();

    expect(location.notification).toBeNull();
  });
});
