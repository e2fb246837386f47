import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCompetitor, buildEvent, buildStage } from '../../../../test/buildEvent';
import { buildUser } from '../../../../test/buildUser';
import { renderRoute } from '../../../../test/render';

const missedRow = {
  id: 'row1',
  outcome: 'missed',
  competitorId: 'c204',
  raceNumber: 204,
  competitorName: 'Inés Carvallo',
  colour: '#c2410c',
  waypointNumber: 6,
  waypointName: 'Dry Lake',
  lat: 36.4,
  lng: -116.2,
  radiusM: 90,
  distanceKm: 88,
  nearestM: 540,
  nearestAt: '2027-03-10T12:00:00Z',
  penaltyMs: null,
};
const noDataRow = { ...missedRow, id: 'row2', outcome: 'no_data', competitorName: 'Jonas Weiss' };
const stage = buildStage({ routeId: 'r1' });
const options = {
  user: buildUser({ role: 'organizer' }),
  responses: {
    'GET /events/e1': buildEvent(),
    'GET /events/e1/stages': [stage],
    'GET /stages/s1': stage,
    'GET /stages/s1/unvalidated-waypoints': {
      missedCount: 1,
      noDataCount: 1,
      rows: [missedRow, noDataRow],
    },
    'GET /competitors/c204': buildCompetitor(),
    'GET /competitors/c204/trail': [{ lat: 36.405, lng: -116.2, recordedAt: missedRow.nearestAt }],
    'POST /stages/s1/penalties': {},
  },
};

it('keeps waypoints without data out of the missed list', async () => {
  await renderRoute('MissedWaypoints', { eventId: 'e1' }, options);

  expect(await screen.findByText('Waypoint 6 · km 88 · 540 m away')).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Weiss')).toBeNull();
});

it('draws the trail and the radius as evidence', async () => {
  await renderRoute('WaypointEvidence', { stageId: 's1', rowId: 'row1' }, options);

  expect(await screen.findByLabelText('Position at 04:00:00')).toBeOnTheScreen();
  expect(screen.getByTestId('map-circle')).toHaveProp('radiusM', 90);
});

it('turns a missed waypoint into a penalty with the id of its row', async () => {
  const { api } = await renderRoute('WaypointEvidence', { stageId: 's1', rowId: 'row1' }, options);

  await fireEvent.press(await screen.findByRole('button', { name: 'Turn into a penalty' }));
  await fireEvent.changeText(await screen.findByLabelText('Minutes'), '15');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(api.getRequests('POST /stages/s1/penalties')[0]?.body).toEqual({
      id: 'row1',
      competitorId: 'c204',
      durationMs: 900_000,
      reason: 'Missed waypoint 6',
    }),
  );
});

it('offers no penalty for a gap in the trail', async () => {
  await renderRoute('WaypointEvidence', { stageId: 's1', rowId: 'row2' }, options);

  expect(await screen.findByText(/The trail has a gap here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Turn into a penalty' })).toBeNull();
});
