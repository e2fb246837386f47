import { waitFor } from '@testing-library/react-native';

import { buildCredentials, buildUser } from '../../../../test/buildUser';
import { createDeferred } from '../../../../test/createDeferred';
import { createFakeAdapters } from '../../../../test/createFakeAdapters';
import { type RecordedRequest, respondWithError } from '../../../../test/FakeApi';
import { getServices } from '../../getServices';

const rotatedCredentials = buildCredentials({ accessToken: 'access-2', refreshToken: 'refresh-2' });
const otherCredentials = buildCredentials({
  accessToken: 'other-access',
  refreshToken: 'other-refresh',
  user: buildUser({ id: 'user-2' }),
});
const rejectToken = respondWithError(401, 'token_expired');

/** Starts the services of an app whose stored access token has expired. */
function launchWithExpiredToken() {
  const adapters = createFakeAdapters();
  adapters.secureStorage.items.set('session', JSON.stringify(buildCredentials()));
  adapters.api.setResponse('POST /auth/refresh', rotatedCredentials);
  adapters.api.setResponse('GET /events', (request: RecordedRequest) =>
    request.accessToken === 'access-1' ? rejectToken(request) : [],
  );
  const { session, http } = getServices(adapters);
  const events: string[] = [];
  session.subscribe((event) => events.push(event));
  return { ...adapters, session, events, listEvents: () => http.request({ url: '/events' }) };
}

/** Returns once a refresh is in flight; `finishRefresh` delivers its response. */
async function startRefresh({ api, listEvents }: ReturnType<typeof launchWithExpiredToken>) {
  const response = createDeferred<unknown>();
  api.setResponse('POST /auth/refresh', () => response.promise);
  const request = listEvents();
  await waitFor(() => expect(api.getRequests('POST /auth/refresh')).toHaveLength(1));
  return (result: unknown) => {
    response.resolve(result);
    return request;
  };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('token refresh', () => {
  it('sends one refresh for many parallel 401 responses', async () => {
    const { api, listEvents } = launchWithExpiredToken();

    const results = await Promise.all(Array.from({ length: 10 }, listEvents));

    expect(results).toEqual(Array(10).fill({ data: [] }));
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not refresh again for a late 401 of the previous token', async () => {
    const { api, session, listEvents } = launchWithExpiredToken();
    await listEvents();

    expect(await session.refreshAccessToken('access-1')).toBe('access-2');
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('repeats a request only once', async () => {
    const { api, listEvents } = launchWithExpiredToken();
    api.setResponse('GET /events', rejectToken);

    const { error } = await listEvents();

    expect(error?.status).toBe(401);
    expect(api.getRequests('GET /events')).toHaveLength(2);
  });

  it('stores the rotated tokens', async () => {
    const { secureStorage, listEvents } = launchWithExpiredToken();

    await listEvents();

    expect(secureStorage.items.get('session')).toContain('refresh-2');
  });

  it('reports expiry, not sign-out, when the server rejects the refresh token', async () => {
    const { api, events, secureStorage, listEvents } = launchWithExpiredToken();
    api.setResponse('POST /auth/refresh', rejectToken);

    await listEvents();

    expect(events).toEqual(['restored', 'expired']);
    expect(secureStorage.items.size).toBe(0);
  });

  it('loads public data anonymously after the session has expired', async () => {
    const { api, listEvents } = launchWithExpiredToken();
    api.setResponse('POST /auth/refresh', rejectToken);

    expect(await listEvents()).toEqual({ data: [] });
  });

  it.each([
    [503, respondWithError(503, 'service_unavailable')],
    [429, respondWithError(429, 'rate_limited')],
    ['FETCH_ERROR', () => Promise.reject(new TypeError('Network request failed'))],
  ])('keeps the session when the refresh fails with %s', async (status, response) => {
    const { api, session, listEvents } = launchWithExpiredToken();
    api.setResponse('POST /auth/refresh', response);

    const { error } = await listEvents();

    expect(error?.status).toBe(status);
    expect(session.getState().status).toBe('signedIn');
  });

  it('refreshes again after a failed refresh', async () => {
    const { api, listEvents } = launchWithExpiredToken();
    api.setResponse('POST /auth/refresh', respondWithError(503, 'service_unavailable'));
    await listEvents();
    api.setResponse('POST /auth/refresh', rotatedCredentials);

    expect(await listEvents()).toEqual({ data: [] });
  });
});

describe('races', () => {
  it('discards a refresh that finishes after sign-out', async () => {
    const app = launchWithExpiredToken();
    const finishRefresh = await startRefresh(app);

    await app.session.signOut();
    await finishRefresh(rotatedCredentials);

    expect(app.session.getState().status).toBe('signedOut');
    expect(app.secureStorage.items.size).toBe(0);
  });

  it("keeps the next user signed in when the previous user's refresh is rejected", async () => {
    const app = launchWithExpiredToken();
    const finishRefresh = await startRefresh(app);

    await app.session.signIn(otherCredentials);
    await finishRefresh(new Response('{}', { status: 401 }));

    expect(app.session.getState().user?.id).toBe('user-2');
  });

  it("does not repeat the previous user's request as the next user", async () => {
    const app = launchWithExpiredToken();
    const finishRefresh = await startRefresh(app);

    await app.session.signIn(otherCredentials);
    await finishRefresh(rotatedCredentials);

    expect(app.api.getRequests('GET /events')).toMatchObject([{ accessToken: 'access-1' }]);
  });

  it('keeps a sign-in that finishes before the keychain read', async () => {
    const { session } = launchWithExpiredToken();

    await Promise.all([session.restore(), session.signIn(otherCredentials)]);

    expect(session.getState().user?.id).toBe('user-2');
  });

  it("ignores the previous user's profile", async () => {
    const { session } = launchWithExpiredToken();
    await session.signIn(otherCredentials);

    await session.updateUser(buildUser({ role: 'organizer' }));

    expect(session.getState().user).toEqual(otherCredentials.user);
  });
});

describe('keychain', () => {
  it('recovers the session after a read error', async () => {
    const { session, secureStorage, events } = launchWithExpiredToken();
    secureStorage.error = new Error('The keychain is locked');
    expect(await session.getAccessToken()).toBeNull();

    secureStorage.error = null;

    expect(await session.getAccessToken()).toBe('access-1');
    expect(events).toEqual(['restored']);
  });

  it('continues with the rotated tokens after a write error', async () => {
    const { session, secureStorage, listEvents } = launchWithExpiredToken();
    await session.restore();
    secureStorage.error = new Error('The keychain is locked');

    expect(await listEvents()).toEqual({ data: [] });
  });

  it.each(['{"accessToken":', '{"accessToken":1}'])('starts signed out from %s', async (text) => {
    const { session, secureStorage } = launchWithExpiredToken();
    secureStorage.items.set('session', text);

    await session.restore();

    expect(session.getState().status).toBe('signedOut');
  });
});

describe('offline', () => {
  it('stays signed in', async () => {
    const { session, network, listEvents } = launchWithExpiredToken();
    network.setOnline(false);

    await listEvents();

    expect(session.getState().status).toBe('signedIn');
  });

  it('signs out', async () => {
    const { session, network, secureStorage, events } = launchWithExpiredToken();
    await session.restore();
    network.setOnline(false);

    await session.signOut();

    expect(events).toEqual(['restored', 'signedOut']);
    expect(secureStorage.items.size).toBe(0);
  });
});
