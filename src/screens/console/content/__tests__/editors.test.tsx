import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildNewsItem,
  buildPage,
  buildPhoto,
  buildStream,
} from '../../../../../test/buildContent';
import { buildEvent, buildStage } from '../../../../../test/buildEvent';
import { buildUser } from '../../../../../test/buildUser';
import { respondWithError, type FakeResponses } from '../../../../../test/FakeApi';
import { buildPickedFile, createFakeFilePicker } from '../../../../../test/mediaFakes';
import { pressButton } from '../../../../../test/pressButton';
import { renderRoute } from '../../../../../test/render';

const EVENT_PARAMS = { eventId: 'e1' };

const createOptions = (responses: FakeResponses) => ({
  user: buildUser({ role: 'organizer' }),
  adapters: {
    filePicker: createFakeFilePicker(buildPickedFile('a.jpg'), buildPickedFile('b.jpg')),
  },
  responses: {
    'GET /events/e1': buildEvent({ currentStage: buildStage() }),
    'GET /events/e1/stages': [buildStage()],
    ...responses,
  },
});

describe('news', () => {
  it('opens the drafts after one is saved', async () => {
    const draft = buildNewsItem({ publishedAt: null });
    const options = createOptions({
      'GET /events/e1/news': buildPage(),
      'GET /events/e1/news-drafts': buildPage(draft),
      'POST /events/e1/news': draft,
    });
    const { api } = await renderRoute('ConsoleNews', EVENT_PARAMS, options);
    await pressButton('Write a story');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Day one');
    fireEvent(screen.getByRole('switch', { name: 'Keep as a draft' }), 'valueChange', true);

    await pressButton('Save draft');

    expect(await screen.findByRole('button', { name: /^Day one, Edited/ })).toBeOnTheScreen();
    expect(api.getRequests('POST /events/e1/news')[0]?.body).toMatchObject({ isPublished: false });
  });
});

describe('streams', () => {
  it('returns the live switch to its saved state when the change fails', async () => {
    const options = createOptions({
      'GET /events/e1/streams': [buildStream({ isLive: false })],
      'PATCH /streams/v1': respondWithError(503, 'service_unavailable'),
    });
    await renderRoute('ConsoleStreams', EVENT_PARAMS, options);

    fireEvent(await screen.findByRole('switch', { name: 'Live now' }), 'valueChange', true);

    await screen.findByText(/unavailable right now/);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Live now' })).not.toBeChecked());
  });

  it('refuses a link that is not a web address', async () => {
    await renderRoute(
      'StreamEditor',
      EVENT_PARAMS,
      createOptions({ 'GET /events/e1/streams': [] }),
    );
    fireEvent.changeText(await screen.findByLabelText('Stream link'), 'rtmp://example.org/live');

    await pressButton('Save');

    expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  const PHOTOS_ROUTE = 'POST /events/e1/photos';

  async function uploadPhotos(responses: FakeResponses) {
    const options = createOptions({
      'GET /events/e1/photo-albums': [],
      'GET /events/e1/photos': buildPage(),
      'POST /media': { id: 'm1' },
      [PHOTOS_ROUTE]: buildPhoto(),
      ...responses,
    });
    const view = await renderRoute('ConsolePhotos', EVENT_PARAMS, options);
    await pressButton('Add photos');
    await pressButton('Choose photos');
    fireEvent.changeText((await screen.findAllByLabelText('Caption'))[1]!, 'Dunes');
    await pressButton('Upload 2 photos');
    return view;
  }

  it('adds each photo with its caption to the current stage', async () => {
    const { api } = await uploadPhotos({});

    await screen.findByText('2 photos added to the gallery');

    expect(api.getRequests(PHOTOS_ROUTE).map(({ body }) => body)).toMatchObject([
      { stageId: 's1', caption: '' },
      { stageId: 's1', caption: 'Dunes' },
    ]);
  });

  it('continues past a refused file', async () => {
    await uploadPhotos({
      'POST /media': (request) =>
        JSON.stringify(request.body).includes('a.jpg')
          ? respondWithError(422, 'image_unreadable')(request)
          : { id: 'm2' },
    });

    expect(await screen.findByText('1 of 2 uploaded')).toBeOnTheScreen();
    expect(screen.getByText(/photo is damaged/)).toBeOnTheScreen();
  });

  it('does not send a file twice on Retry', async () => {
    const { api } = await uploadPhotos({ [PHOTOS_ROUTE]: respondWithError(500, 'internal_error') });
    await screen.findByRole('button', { name: 'Upload 2 photos' });
    await screen.findByRole('button', { name: 'Retry' });
    api.setResponse(PHOTOS_ROUTE, buildPhoto());

    await pressButton('Retry');

    await screen.findByText('2 photos added to the gallery');
    expect(api.getRequests('POST /media')).toHaveLength(2);
  });

  it('saves a caption with the version that was edited', async () => {
    const options = createOptions({
      'GET /photos/p1': buildPhoto({ version: 3 }),
      'PATCH /photos/p1': respondWithError(409, 'version_conflict'),
    });
    const { api } = await renderRoute('PhotoEditor', { photoId: 'p1' }, options);
    fireEvent.changeText(await screen.findByLabelText('Caption'), 'Camp');

    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('PATCH /photos/p1')).toMatchObject([
        { body: { caption: 'Camp', version: 3 } },
      ]),
    );
  });
});
