import { waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { createStore } from '../createStore';
import { restoreState } from '../restoreState';
import { settingsChanged } from '../settingsSlice';

async function launchApp(storage: InMemoryStorage) {
  const adapters = { ...createFakeAdapters(), storage };
  const store = createStore(adapters);
  await restoreState(store, adapters);
  return store;
}

beforeEach(() => {
  // redux-persist logs the rows that it cannot parse.
  jest.spyOn(console, 'log').mockImplementation();
});

it('keeps the settings across a restart', async () => {
  const storage = new InMemoryStorage();
  (await launchApp(storage)).dispatch(settingsChanged({ theme: 'dark' }));
  await waitFor(() => expect(storage.items.get('persist:settings')).toContain('dark'));

  const store = await launchApp(storage);

  expect(store.getState().settings.theme).toBe('dark');
});

it.each([
  ['truncated JSON', '{"theme":"\\"da'],
  ['an unknown value', JSON.stringify({ theme: '"sepia"', units: '"metric"' })],
  ['a value that is not an object', '42'],
])('starts with the default settings from %s', async (_description, text) => {
  const storage = new InMemoryStorage();
  storage.items.set('persist:settings', text);

  const store = await launchApp(storage);

  expect(store.getState().settings).toMatchObject({ theme: 'system', units: 'metric' });
});
