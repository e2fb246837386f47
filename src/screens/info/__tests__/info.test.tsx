import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildStage } from '../../../../test/buildEvent';
import { InMemoryFileStorage } from '../../../../test/InMemoryFileStorage';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import { InfoTab } from '../InfoTab';

const RULEBOOK_URL = 'http://localhost/media/m1/document.pdf';
const event = buildEvent({ rulebookMediaId: 'm1', rulebookUrl: RULEBOOK_URL });

describe('InfoTab', () => {
  const scheduleItems = ['06:30:00', '08:00:00'].map((startTime) => ({
    id: startTime,
    day: '2027-03-09',
    startTime,
    title: 'Briefing',
    location: '',
  }));
  const responses = {
    'GET /events/e1': event,
    'GET /events/e1/stages': [buildStage({ lengthKm: 104 })],
    'GET /events/e1/schedule-items': scheduleItems,
  };

  it('lists the schedule under one heading per day', async () => {
    await renderWithProviders(<InfoTab event={event} />, { responses });

    expect(await screen.findAllByRole('header', { name: 'Tuesday 9 March' })).toHaveLength(1);
    expect(screen.getByText('06:30')).toBeOnTheScreen();
  });

  it('omits a fact that has no value', async () => {
    await renderWithProviders(<InfoTab event={event} />, { responses });
    await screen.findByText('104 km');

    expect(screen.queryByText('Competitors')).toBeNull();
  });
});

describe('RulebookScreen', () => {
  async function openRulebook(files: InMemoryFileStorage) {
    const options = { responses: { 'GET /events/e1': event }, adapters: { files } };
    await renderRoute('Rulebook', { eventId: 'e1' }, options);
  }

  it('opens the downloaded file after Retry', async () => {
    const files = new InMemoryFileStorage();
    await openRulebook(files);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    files.remoteFiles.set(RULEBOOK_URL, '%PDF');

    fireEvent.press(retryButton);

    expect((await screen.findByTestId('pdf-view')).props.uri).toMatch(/^file:.*m1\.pdf$/);
  });

  it('discards a file that the viewer cannot read', async () => {
    const files = new InMemoryFileStorage();
    files.remoteFiles.set(RULEBOOK_URL, 'damaged');
    await openRulebook(files);

    fireEvent(await screen.findByTestId('pdf-view'), 'error');

    expect(await screen.findByText(/damaged or locked/)).toBeOnTheScreen();
    expect(files.files.size).toBe(0);
  });
});
