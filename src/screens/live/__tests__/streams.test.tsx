import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildStream } from '../../../../test/buildContent';
import { buildEvent, buildStage } from '../../../../test/buildEvent';
import { respondWithError } from '../../../../test/FakeApi';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import { LiveTab } from '../LiveTab';

const STREAMS_ROUTE = 'GET /events/e1/streams';
const responses = { [STREAMS_ROUTE]: [buildStream()], 'GET /events/e1/stages': [buildStage()] };

const getSurface = () => screen.getByTestId('video-surface');
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('LiveTab', () => {
  it('updates the state of a stream on the stream event', async () => {
    const { api, socket } = await renderWithProviders(<LiveTab event={buildEvent()} />, {
      responses,
    });
    await screen.findByRole('button', { name: 'Finish line, Stage 1 · Salt Pan, Live' });
    api.setResponse(STREAMS_ROUTE, [buildStream({ isLive: false })]);

    act(() => socket.receive('stream', { id: 'v1', eventId: 'e1', isLive: false }));

    expect(await screen.findByRole('button', { name: /Offline$/ })).toBeOnTheScreen();
  });
});

describe('StreamPlayerScreen', () => {
  async function startPlayback() {
    const view = await renderRoute(
      'StreamPlayer',
      { eventId: 'e1', streamId: 'v1' },
      { responses },
    );
    fireEvent(await screen.findByTestId('video-surface'), 'statusChange', 'ready');
    return view;
  }

  it('starts a new player on Retry', async () => {
    await startPlayback();
    fireEvent(getSurface(), 'statusChange', 'error');
    expect(screen.queryByTestId('video-surface')).toBeNull();

    pressButton('Retry');

    expect(getSurface()).toHaveProp('url', buildStream().hlsUrl);
  });

  it('resumes a paused video when the picture is pressed', async () => {
    await startPlayback();
    pressButton('Pause');

    fireEvent.press(screen.getAllByRole('button', { name: 'Play' })[0]!);

    expect(await screen.findByTestId('video-surface')).toHaveProp('isPaused', false);
  });

  it('reports a server error instead of blaming the camera', async () => {
    const failingResponses = { [STREAMS_ROUTE]: respondWithError(500, 'internal_error') };

    await renderRoute(
      'StreamPlayer',
      { eventId: 'e1', streamId: 'v1' },
      { responses: { ...responses, ...failingResponses } },
    );

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  });

  it('offers a replay when the stream ends', async () => {
    await startPlayback();

    fireEvent(getSurface(), 'statusChange', 'ended');

    expect(screen.getByRole('button', { name: 'Watch again' })).toBeOnTheScreen();
  });

  it('is unavailable when the data saver cannot load the playlist', async () => {
    await startPlayback();

    pressButton('Data saver');

    expect(await screen.findByText('Stream unavailable')).toBeOnTheScreen();
  });
});
