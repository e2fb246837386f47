import { createSharingPhone } from '../../../../test/createCrewPhone';
import { respondWithError } from '../../../../test/FakeApi';
import { FIXES_ROUTE } from '../../../../test/FakeRaceServer';

// Android may start a new runtime for each delivery: every `launch` has only the stored state.

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

it('uploads by HTTP before the task resolves', async () => {
  const phone = await createSharingPhone();

  phone.launch();
  await phone.emitReading(0);

  expect(phone.api.getRequests(FIXES_ROUTE)).toMatchObject([{ accessToken: 'access-1' }]);
});

it('keeps the cadence across runtimes', async () => {
  const phone = await createSharingPhone();

  for (const second of [0, 4, 8, 12]) {
    phone.launch();
    await phone.emitReading(second);
  }

  expect(phone.listStoredOffsets()).toEqual([0, 12]);
});

it('keeps the session and the queue while the keychain throws', async () => {
  const phone = await createSharingPhone();
  const { session } = phone.launch();
  phone.secureStorage.error = new Error('User interaction is not allowed');
  await phone.emitReading(0);
  await phone.emitReading(10);
  expect(phone.listStoredOffsets()).toEqual([]);

  phone.secureStorage.error = null;
  await phone.emitReading(20);

  expect(session.getState().status).toBe('signedIn');
  expect(phone.listStoredOffsets()).toEqual([0, 10, 20]);
});

it('stops the location updates when the stored state is corrupt', async () => {
  const phone = await createSharingPhone();
  await phone.database.execute("UPDATE documents SET json = '{'");

  phone.launch();
  await phone.emitReading(0);

  expect(phone.location.notification).toBeNull();
});

it('leaves the location updates running when the database is unreadable', async () => {
  const phone = await createSharingPhone();
  jest.spyOn(phone.database, 'selectRows').mockRejectedValue(new Error('database is locked'));

  phone.launch();
  await phone.emitReading(0);

  expect(phone.location.notification).not.toBeNull();
});

it('clears the saved responses when the session expires', async () => {
  const phone = await createSharingPhone();
  await phone.responseCache.write('getMe(undefined)', { data: 'private', savedAt: 1 });
  phone.api.setResponse(FIXES_ROUTE, respondWithError(401, 'token_expired'));
  phone.api.setResponse('POST /auth/refresh', respondWithError(401, 'token_invalid'));

  const { responseCache } = phone.launch();
  await phone.emitReading(0);

  expect(await responseCache.read('getMe(undefined)')).toBeNull();
});
