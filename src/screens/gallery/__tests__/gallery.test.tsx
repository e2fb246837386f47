import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildPhoto } from '../../../../test/buildContent';
import { buildEvent, buildStage } from '../../../../test/buildEvent';
import { buildUser } from '../../../../test/buildUser';
import {
  type FakeResponses,
  type RecordedRequest,
  respondWithError,
} from '../../../../test/FakeApi';
import { pressButton } from '../../../../test/pressButton';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import { buildGridRows } from '../buildGridRows';
import { GalleryTab } from '../GalleryTab';

const PHOTOS_ROUTE = 'GET /events/e1/photos';
const ORIGINAL_ROUTE = 'GET /photos/p1/original';
const responses = {
  'GET /events/e1/stages': [buildStage()],
  'GET /events/e1/photo-albums': [
    { stageId: 's1', photoCount: 1 },
    { stageId: null, photoCount: 1 },
  ],
  [PHOTOS_ROUTE]: buildPage(buildPhoto(), buildPhoto({ id: 'p2', stageId: null, caption: 'Camp' })),
};

describe('buildGridRows', () => {
  it('starts each stage with a heading, and with a mosaic when it fills a row', () => {
    const photos = [...'aaaab'].map((stageId, index) => ({ id: String(index), stageId }));

    const rowTypes = buildGridRows(photos).map(({ type }) => type);

    expect(rowTypes).toEqual(['heading', 'mosaic', 'photos', 'heading', 'photos']);
  });
});

describe('GalleryTab', () => {
  it('groups the photos under their stage', async () => {
    await renderWithProviders(<GalleryTab event={buildEvent()} />, { responses });

    expect(await screen.findByRole('header', { name: 'Stage 1 · Salt Pan' })).toBeOnTheScreen();
    expect(screen.getByRole('header', { name: 'Around the event' })).toBeOnTheScreen();
  });

  it("requests one stage's photos for its chip", async () => {
    const { api } = await renderWithProviders(<GalleryTab event={buildEvent()} />, { responses });

    await pressButton('Stage 1');

    await waitFor(() => expect(api.getRequests(PHOTOS_ROUTE).at(-1)?.query.stageId).toBe('s1'));
  });
});

describe('PhotoViewerScreen', () => {
  async function openViewer(pressApproved: boolean, original: FakeResponses[string] = null) {
    const view = await renderRoute(
      'PhotoViewer',
      { eventId: 'e1', photoId: 'p1' },
      {
        user: buildUser({ pressApproved }),
        responses: { ...responses, [ORIGINAL_ROUTE]: original },
      },
    );
    await screen.findByText('1 of 2');
    return view;
  }

  it('shows the caption of the next photo', async () => {
    await openViewer(false);

    await pressButton('Next photo');

    expect(await screen.findByText('Camp')).toBeOnTheScreen();
  });

  it('offers no download without press approval', async () => {
    await openViewer(false);

    expect(screen.queryByRole('button', { name: 'Download original' })).toBeNull();
  });

  it('shares the original for approved press', async () => {
    const bytes = new Uint8Array([1, 2, 3]);
    const headers = { 'Content-Type': 'image/jpeg' };
    const { adapters } = await openViewer(true, () => new Response(bytes, { headers }));

    await pressButton('Download original');

    const expectedFile = { name: 'photo-p1.jpg', mimeType: 'image/jpeg', bytes };
    await waitFor(() => expect(adapters.fileTransfer.shareFile).toHaveBeenCalledWith(expectedFile));
  });

  it('explains a download that the server forbids', async () => {
    await openViewer(true, respondWithError(403, 'press_approval_required'));

    await pressButton('Download original');

    expect(await screen.findByText(/Originals are for approved press/)).toBeOnTheScreen();
  });
});

describe('a link to a photo', () => {
  const openLink = (photosResponse: FakeResponses[string]) =>
    renderRoute(
      'PhotoViewer',
      { eventId: 'e1', photoId: 'p2' },
      { responses: { ...responses, [PHOTOS_ROUTE]: photosResponse } },
    );

  it('loads pages until it finds the photo', async () => {
    await openLink(({ query }: RecordedRequest) =>
      query.offset === '0'
        ? { items: [buildPhoto()], totalCount: 2, nextOffset: 1 }
        : { items: [buildPhoto({ id: 'p2', caption: 'Camp' })], totalCount: 2, nextOffset: null },
    );

    expect(await screen.findByText('Camp')).toBeOnTheScreen();
  });

  it('offers Retry when the request fails', async () => {
    await openLink(respondWithError(503, 'service_unavailable'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
