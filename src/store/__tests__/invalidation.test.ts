import { waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/createDeferred';
import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { api } from '../../api/generated/endpoints';
import { type AppStore, createStore } from '../createStore';

const RESULTS_ROUTE = 'GET /stages/s1/results';
const { getStageResults, listSeries } = api.endpoints;
let store: AppStore;

function startApp() {
  const adapters = createFakeAdapters();
  store = createStore(adapters);
  return adapters.api;
}

const loadResults = () => store.dispatch(getStageResults.initiate({ stageId: 's1' }));
const getResults = () => store.getState().api.queries['getStageResults({"stageId":"s1"})']?.data;

afterEach(() => store.dispatch(api.util.resetApiState()));

it('refetches results while an unrelated request is pending', async () => {
  const server = startApp();
  const pendingResponse = createDeferred<object>();
  server.setResponse('GET /series', () => pendingResponse.promise);
  server.setResponse(RESULTS_ROUTE, { rows: ['before'] });
  await loadResults();
  void store.dispatch(listSeries.initiate());
  await waitFor(() => expect(server.getRequests('GET /series')).toHaveLength(1));
  server.setResponse(RESULTS_ROUTE, { rows: ['after'] });

  store.dispatch(api.util.invalidateTags(['results']));

  await waitFor(() => expect(getResults()).toEqual({ rows: ['after'] }));
  pendingResponse.resolve([]);
});

it('refetches results that changed while their own request was pending', async () => {
  const server = startApp();
  const staleResponse = createDeferred<object>();
  server.setResponse(RESULTS_ROUTE, () => staleResponse.promise);
  void loadResults();
  await waitFor(() => expect(server.getRequests(RESULTS_ROUTE)).toHaveLength(1));
  server.setResponse(RESULTS_ROUTE, { rows: ['after'] });

  store.dispatch(api.util.invalidateTags(['results']));
  staleResponse.resolve({ rows: ['before'] });

  await waitFor(() => expect(getResults()).toEqual({ rows: ['after'] }));
});
