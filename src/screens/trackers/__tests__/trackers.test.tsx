import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildCategory, buildCompetitor, buildEvent } from '../../../../test/buildEvent';
import { buildUser } from '../../../../test/buildUser';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import { TrackerSummaryCard } from '../consoleEntries';

const user = buildUser({ role: 'organizer' });

function buildHealth(competitorId: string, status: string, ageMs: number) {
  const recordedAt = new Date(Date.now() - ageMs).toISOString();
  const position = { competitorId, lat: 36.4, lng: -116.2, recordedAt };
  return { competitorId, status, position, batteryPercent: 12, distanceKm: 88.2, stoppedAt: null };
}

const responses = {
  'GET /events/e1': buildEvent(),
  'GET /events/e1/categories': [buildCategory()],
  'GET /events/e1/competitors': [
    buildCompetitor(),
    buildCompetitor({ id: 'c31', raceNumber: 31, name: 'Jonas Weiss' }),
  ],
  'GET /events/e1/trackers': [
    buildHealth('c31', 'no_signal', 5.5 * 60_000),
    buildHealth('c204', 'moving', 0),
  ],
  'GET /competitors/c204': buildCompetitor(),
};

describe('Trackers', () => {
  it('shows status, stage kilometre, fix age and battery', async () => {
    await renderRoute('Trackers', { eventId: 'e1' }, { user, responses });

    expect(
      await screen.findByLabelText(/Jonas Weiss, No signal · km 88, 5.min ago, Battery 12%/),
    ).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await renderRoute('Trackers', { eventId: 'e1' }, { user, responses });

    await fireEvent.press(await screen.findByRole('button', { name: 'Moving 1' }));

    expect(screen.queryByText('Jonas Weiss')).toBeNull();
    expect(screen.getByText('Inés Carvallo')).toBeOnTheScreen();
  });

  it('counts the vehicles of each status on the console card', async () => {
    const event = buildEvent({ competitorCount: 2 });

    await renderWithProviders(<TrackerSummaryCard event={event} />, { user, responses });

    await waitFor(() =>
      expect(screen.getByRole('button')).toHaveTextContent('Moving1Stopped0No signal1Finished0'),
    );
  });
});

describe('TrackerSetup', () => {
  const tracker = {
    speedUnit: 'knots',
    reportingIntervalS: 30,
    issuedAt: '2027-03-10T12:00:00Z',
    lastContactAt: null,
    version: 3,
  };

  function renderSetup(savedTracker: object | null) {
    const issuedKey = {
      key: 'abc123',
      osmandUrl: 'https://r.test/o',
      owntracksUrl: 'https://r.test/t',
    };
    const setupResponses = {
      ...responses,
      'GET /competitors/c204/tracker': { tracker: savedTracker },
      'PATCH /competitors/c204/tracker': tracker,
      'POST /competitors/c204/tracker-key': issuedKey,
      'DELETE /competitors/c204/tracker-key': null,
    };
    return renderRoute(
      'TrackerSetup',
      { competitorId: 'c204' },
      { user, responses: setupResponses },
    );
  }

  it('shares instructions that contain the new key', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderSetup(null);

    await fireEvent.press(await screen.findByRole('button', { name: 'Issue a key' }));
    await fireEvent.press(await screen.findByRole('button', { name: 'Share set-up instructions' }));

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('https://r.test/o?id=abc123&lat={0}&lon={1}'),
    });
  });

  it('warns that OsmAnd needs another speed unit than the default', async () => {
    await renderSetup(null);

    await fireEvent.press(await screen.findByRole('button', { name: 'Issue a key' }));
    await fireEvent.press(await screen.findByText('OsmAnd'));

    expect(screen.getByText(/^OsmAnd sends speeds in m\/s/)).toBeOnTheScreen();
  });

  it('saves a reporting interval with the version that was shown', async () => {
    const { api } = await renderSetup(tracker);

    await fireEvent.press(await screen.findByText('Reporting interval'));
    await fireEvent.press(await screen.findByRole('radio', { name: '5 min' }));

    await waitFor(() =>
      expect(api.getRequests('PATCH /competitors/c204/tracker')[0]?.body).toEqual({
        reportingIntervalS: 300,
        version: 3,
      }),
    );
  });

  it('revokes a key only after a confirmation', async () => {
    const { api } = await renderSetup(tracker);
    const listRequests = () => api.getRequests('DELETE /competitors/c204/tracker-key');

    await fireEvent.press(await screen.findByRole('button', { name: 'Revoke the key' }));
    expect(listRequests()).toHaveLength(0);
    await fireEvent.press(await screen.findByRole('button', { name: 'Revoke' }));

    await waitFor(() => expect(listRequests()).toHaveLength(1));
  });
});
