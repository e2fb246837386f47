import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildCategory, buildCompetitor, buildEvent } from '../../../../test/buildEvent';
import { renderRoute } from '../../../../test/render';
import type { EventRead } from '../../../api/generated/endpoints';
import type { HubTabKey } from '../types';

// Lists render further rows from a timer.
jest.useFakeTimers();

async function renderHub(fields: Partial<EventRead> = {}, tab?: HubTabKey) {
  const view = await renderRoute(
    'EventHub',
    { eventId: 'e1', tab },
    {
      responses: {
        'GET /events/e1': buildEvent(fields),
        'GET /events/e1/categories': [buildCategory()],
        'GET /events/e1/competitors': [buildCompetitor()],
      },
    },
  );
  await screen.findByRole('tab', { name: 'Competitors' });
  return view;
}

function selectTab(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

it.each([
  ['live', 'Map'],
  ['upcoming', 'Info'],
  ['finished', 'Results'],
] as const)('opens an event that is %s on %s', async (status, name) => {
  await renderHub({ status });

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

it('opens on the default tab when a link names an unknown one', async () => {
  await renderHub({ status: 'upcoming' }, 'paddock' as HubTabKey);

  expect(screen.getByRole('tab', { name: 'Info' })).toBeSelected();
});

it('requests nothing for a tab that has not been visited', async () => {
  const { api } = await renderHub({}, 'competitors');

  expect(api.getRequests('GET /events/e1/news')).toEqual([]);
});

it("keeps a tab's search while another tab is shown", async () => {
  await renderHub({}, 'competitors');
  fireEvent.changeText(await screen.findByLabelText('Number, name, team or vehicle'), '204');

  await selectTab('News');
  await selectTab('Competitors');

  expect(screen.getByDisplayValue('204')).toBeOnTheScreen();
});

it('stays on its tab when the event goes live', async () => {
  const { api, socket } = await renderHub({ status: 'upcoming' });
  api.setResponse('GET /events/e1', buildEvent({ name: 'Renamed', status: 'live' }));

  act(() => socket.receive('changed', { eventId: 'e1', topic: 'events' }));

  await screen.findAllByText('Renamed');
  expect(screen.getByRole('tab', { name: 'Info' })).toBeSelected();
});

it('shares a link to the event', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderHub({}, 'competitors');

  fireEvent.press(screen.getByRole('button', { name: 'Share event' }));

  expect(share).toHaveBeenCalledWith({
    message: 'Follow Badwater 500 on Dustline: http://localhost/share/events/e1',
  });
});
