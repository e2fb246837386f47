import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPack, buildRoute } from '../../../../test/buildRoute';
import { renderRoute } from '../../../../test/render';

const stage = {
  eventId: 'e1',
  eventName: 'Badwater 500',
  stageId: 'stage-1',
  stageNumber: 3,
  stageName: 'Funeral Peak',
  stageDate: '2027-03-11',
  routeId: 'route-1',
};

async function renderWithPack() {
  const { pack, archive } = buildPack(buildRoute());
  const { adapters, services } = await renderRoute('OfflinePacks', undefined, {
    responses: { 'POST /routes/route-1/pack': pack },
  });
  adapters.files.remoteFiles.set(adapters.apiUrl + pack.url, archive);
  await act(() => services.offlinePacks.download(stage));
}

it('lists a pack with its size', async () => {
  await renderWithPack();

  expect(await screen.findByRole('button', { name: /^12.4 MB · saved/ })).toBeOnTheScreen();
});

it('deletes a pack after a confirmation', async () => {
  await renderWithPack();

  fireEvent.press(screen.getByRole('button', { name: 'Delete Stage 3 · Funeral Peak' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No offline maps')).toBeOnTheScreen();
});
