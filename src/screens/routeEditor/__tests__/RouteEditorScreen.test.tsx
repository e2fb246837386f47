import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildStage } from '../../../../test/buildEvent';
import { buildRoute } from '../../../../test/buildRoute';
import { buildUser } from '../../../../test/buildUser';
import { type FakeResponses, respondWithError } from '../../../../test/FakeApi';
import { buildPickedFile, createFakeFilePicker } from '../../../../test/mediaFakes';
import { pressButton } from '../../../../test/pressButton';
import { renderRoute } from '../../../../test/render';
import { settingsChanged } from '../../../store/settingsSlice';

const route = buildRoute({ stageId: 's1', version: 4 });
const overview = { ...route, segments: [route.points] };
const preview = { tracks: [], route: { ...overview, lengthKm: 212, distantWaypointCount: 0 } };

function renderEditor(responses: FakeResponses = {}) {
  return renderRoute(
    'RouteEditor',
    { eventId: 'e1', stageId: 's1' },
    {
      user: buildUser({ role: 'organizer' }),
      canGoBack: true,
      adapters: { filePicker: createFakeFilePicker(buildPickedFile('rally.gpx')) },
      responses: {
        'GET /events/e1': buildEvent(),
        'GET /events/e1/stages': [buildStage({ routeId: route.id })],
        'GET /routes/route-1/overview': overview,
        'POST /media': { id: 'media-1' },
        'POST /routes/preview': preview,
        'PUT /stages/s1/route': route,
        'PATCH /routes/route-1': overview,
        'DELETE /routes/route-1': null,
        ...responses,
      },
    },
  );
}

async function renderEditorInMiles(responses: FakeResponses = {}) {
  const view = await renderEditor(responses);
  await act(async () => view.store.dispatch(settingsChanged({ units: 'imperial' })));
  return view;
}

async function editFirstWaypoint(label: string, text: string) {
  await pressButton(/^(2 km · 90 m|1.24 mi · 295 ft) radius/);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Done');
  await act(async () => {});
}

async function saveRoute() {
  await pressButton('Save route');
  await screen.findByText('Route saved');
}

it('shows the length of a file before anything is saved', async () => {
  const { api } = await renderEditor();

  await pressButton(/GPX file/);

  expect(await screen.findByText('212')).toBeOnTheScreen();
  expect(api.getRequests('PUT /stages/s1/route')).toEqual([]);
});

it('names the waypoints of a file that have a warning', async () => {
  const warnings = { unmatchedZoneStarts: [3], unmatchedZoneEnds: [], overlappingRadii: [1, 7] };
  await renderEditor({
    'POST /routes/preview': { ...preview, route: { ...preview.route, warnings } },
  });

  await pressButton(/GPX file/);

  expect(await screen.findByText(/starts \(DZ\) at waypoint 3 but/)).toBeOnTheScreen();
  expect(screen.getByText(/radii of waypoints 1, 7 each overlap/)).toBeOnTheScreen();
  expect(screen.queryByText(/no start/)).toBeNull();
});

it('saves the track that was chosen', async () => {
  const tracks = [0, 1].map((index) => ({ index, name: `SS ${index + 1}`, lengthKm: 20 }));
  const { api } = await renderEditor({ 'POST /routes/preview': { tracks, route: null } });
  await pressButton(/GPX file/);
  const option = await screen.findByRole('radio', { name: /SS 2/ });
  api.setResponse('POST /routes/preview', { ...preview, tracks });

  fireEvent.press(option);
  await screen.findByText('212');
  await saveRoute();

  expect(api.getRequests('PUT /stages/s1/route')[0]?.body).toMatchObject({
    mediaId: 'media-1',
    trackIndex: 1,
  });
});

it('names the cause of a refused file and keeps the saved route', async () => {
  await renderEditor({ 'POST /routes/preview': respondWithError(422, 'gpx_invalid_coordinates') });

  await pressButton(/GPX file/);

  expect(await screen.findByText(/impossible coordinates/)).toBeOnTheScreen();
  expect(screen.getByText('Gate 1')).toBeOnTheScreen();
});

it('retries a failed upload from its toast', async () => {
  const { api } = await renderEditor({
    'POST /media': respondWithError(503, 'service_unavailable'),
  });
  await pressButton(/GPX file/);
  await screen.findByRole('button', { name: 'Retry' });
  api.setResponse('POST /media', { id: 'media-1' });

  await pressButton('Retry');

  expect(await screen.findByText('212')).toBeOnTheScreen();
});

it('saves a waypoint edit with the version that it started from', async () => {
  const { api, socket } = await renderEditor();
  await editFirstWaypoint('Name', 'Dry Lake');
  api.setResponse('GET /routes/route-1/overview', { ...overview, version: 5 });
  await act(async () => socket.receive('changed', { eventId: 'e1', topic: 'routes' }));

  await saveRoute();

  expect(api.getRequests('PATCH /routes/route-1')[0]?.body).toMatchObject({
    version: 4,
    waypoints: [{ number: 1, name: 'Dry Lake' }],
  });
});

it('refuses a radius below 5 m', async () => {
  await renderEditor();

  await editFirstWaypoint('Radius', '2');

  expect(screen.getByText('Enter a radius from 5 m to 10,000 m.')).toBeOnTheScreen();
});

it('converts a radius typed in feet to metres', async () => {
  const { api } = await renderEditorInMiles();
  await editFirstWaypoint('Radius', '500');

  await saveRoute();

  expect(api.getRequests('PATCH /routes/route-1')[0]?.body).toMatchObject({
    waypoints: [{ radiusM: 152 }],
  });
});

it('keeps the radius when only the name is edited in imperial units', async () => {
  const { api } = await renderEditorInMiles();
  await editFirstWaypoint('Name', 'Dry Lake');

  await saveRoute();

  expect(api.getRequests('PATCH /routes/route-1')[0]?.body).toMatchObject({
    waypoints: [{ radiusM: 90 }],
  });
});

it('gives the offset limit of omitted waypoints in miles', async () => {
  await renderEditorInMiles({
    'POST /routes/preview': { ...preview, route: { ...preview.route, distantWaypointCount: 2 } },
  });

  await pressButton(/GPX file/);

  expect(await screen.findByText(/more than 1.24 mi from this track/)).toBeOnTheScreen();
});

it("sends the release time on the event's clock", async () => {
  const { api } = await renderEditor();

  fireEvent(await screen.findByRole('switch'), 'valueChange', true);
  await saveRoute();

  expect(api.getRequests('PATCH /routes/route-1')[0]?.body).toMatchObject({
    releaseAt: '2027-03-09T14:00:00.000Z',
  });
});

it('deletes the route after a confirmation', async () => {
  const { api } = await renderEditor();

  await pressButton('Delete route');
  await pressButton('Delete');
  await screen.findByText('Route deleted');

  expect(api.getRequests('DELETE /routes/route-1')).toHaveLength(1);
});
