import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/buildUser';
import { type FakeResponses, respondWithError } from '../../../../test/FakeApi';
import { pressButton } from '../../../../test/pressButton';
import { renderRoute } from '../../../../test/render';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

async function saveNewSeries(response: FakeResponses[string]) {
  const { api } = await renderRoute('SeriesEditor', undefined, {
    user: buildUser({ role: 'organizer' }),
    responses: { 'GET /series': [], 'POST /series': response },
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Desert Cup');
  await pressButton('Save');
  return () => api.getRequests('POST /series').map(({ body }) => (body as { id: string }).id);
}

it('sends the same id again after a lost response', async () => {
  const listIds = await saveNewSeries(() => Promise.reject(new TypeError('Connection lost')));
  await waitFor(() => expect(listIds()).toEqual([expect.any(String)]));

  await pressButton('Save');

  await waitFor(() => expect(listIds()).toEqual([listIds()[0], listIds()[0]]));
});

it('says so when the item was saved and has been edited since', async () => {
  await saveNewSeries(respondWithError(409, 'version_conflict'));

  expect(await screen.findByText(/This was already saved/)).toBeOnTheScreen();
});
