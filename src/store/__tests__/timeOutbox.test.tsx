import { act, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { buildUser } from '../../../test/buildUser';
import { createDeferred } from '../../../test/createDeferred';
import { respondWithError, type FakeResponses } from '../../../test/FakeApi';
import { renderWithProviders } from '../../../test/render';
import { RETRY_DELAY_MS } from '../sync/syncTimeOutbox';
import { timeQueued, type OutboxEntry } from '../timeOutboxSlice';

const ROUTE = 'PUT /stages/s1/times/c1';
const user = buildUser({ role: 'organizer' });
const entry = {
  userId: user.id,
  stageId: 's1',
  competitorId: 'c1',
  status: 'finished',
  timeMs: 1000,
  version: 0,
} as const;
const savedTime = { ...entry, version: 1 };

jest.useFakeTimers();

async function startOutbox(responses: FakeResponses) {
  const { api, store } = await renderWithProviders(<View />, { user, responses });
  return {
    api,
    getEntries: () => store.getState().timeOutbox.entries,
    queueTime: (fields: Partial<OutboxEntry> = {}) =>
      act(async () => void store.dispatch(timeQueued({ ...entry, ...fields }))),
  };
}

it('keeps an entry through a server error and sends it again', async () => {
  const { api, getEntries, queueTime } = await startOutbox({
    [ROUTE]: respondWithError(503, 'service_unavailable'),
  });
  await queueTime();
  await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(1));
  api.setResponse(ROUTE, savedTime);

  await act(() => jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS));

  expect([api.getRequests(ROUTE).length, getEntries()]).toEqual([2, []]);
});

it('sends a later entry while two earlier ones keep getting a server error', async () => {
  const { getEntries, queueTime } = await startOutbox({
    [ROUTE]: respondWithError(500, 'internal_error'),
    'PUT /stages/s1/times/c2': respondWithError(500, 'internal_error'),
    'PUT /stages/s1/times/c3': { ...savedTime, competitorId: 'c3' },
  });
  for (const competitorId of ['c1', 'c2', 'c3']) await queueTime({ competitorId });

  await act(() => jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS));

  expect(getEntries().map(({ competitorId }) => competitorId)).toEqual(['c1', 'c2']);
});

it('holds a refused entry without blocking the next one', async () => {
  const { getEntries, queueTime } = await startOutbox({
    [ROUTE]: respondWithError(409, 'version_conflict'),
    'PUT /stages/s1/times/c2': { ...savedTime, competitorId: 'c2' },
  });

  await queueTime();
  await queueTime({ competitorId: 'c2' });

  await waitFor(() =>
    expect(getEntries()).toMatchObject([{ competitorId: 'c1', errorCode: 'version_conflict' }]),
  );
});

it('sends a correction typed during the request with the version that the request created', async () => {
  const response = createDeferred<object>();
  const { api, queueTime } = await startOutbox({ [ROUTE]: () => response.promise });
  await queueTime();
  await queueTime({ timeMs: 2000 });

  response.resolve(savedTime);

  await waitFor(() =>
    expect(api.getRequests(ROUTE)[1]?.body).toMatchObject({ timeMs: 2000, version: 1 }),
  );
});

it("does not send another account's entry", async () => {
  const { api, getEntries, queueTime } = await startOutbox({ [ROUTE]: savedTime });

  await queueTime({ userId: 'another-user' });
  await act(() => jest.advanceTimersByTimeAsync(RETRY_DELAY_MS));

  expect([api.getRequests(ROUTE).length, getEntries().length]).toEqual([0, 1]);
});
