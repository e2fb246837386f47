import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { buildCredentials, buildUser } from '../../../../test/buildUser';
import { respondWithError, type FakeResponses } from '../../../../test/FakeApi';
import { buildPickedFile, createFakeFilePicker } from '../../../../test/mediaFakes';
import { renderWithProviders } from '../../../../test/render';
import { ImageField, type ImageValue } from '../ImageField';

const MEDIA = { id: 'm1', url: 'http://localhost/media/m1/image.jpg' };

function CoverForm() {
  const { control } = useForm<{ cover: ImageValue | null }>({ defaultValues: { cover: null } });
  return <ImageField control={control} name="cover" label="Cover" />;
}

async function chooseCover(responses: FakeResponses, file = buildPickedFile('dunes.jpg')) {
  const view = await renderWithProviders(<CoverForm />, {
    user: buildUser(),
    responses,
    adapters: { filePicker: createFakeFilePicker(file) },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Cover: Choose a photo' }));
  return view;
}

describe('ImageField', () => {
  it('uploads the picked file as an image', async () => {
    const { api } = await chooseCover({ 'POST /media': MEDIA });

    expect(await screen.findByRole('button', { name: 'Cover: remove' })).toBeOnTheScreen();
    expect(api.getRequests('POST /media')).toMatchObject([
      { query: { kind: 'image' }, body: { fileName: 'dunes.jpg' } },
    ]);
  });

  it('completes a failed upload with Retry', async () => {
    const { api } = await chooseCover({ 'POST /media': respondWithError(503, 'storage_full') });
    await screen.findByText(/no space left/);
    api.setResponse('POST /media', MEDIA);

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: 'Cover: remove' })).toBeOnTheScreen();
  });

  it('offers no Retry for a file that the server refuses', async () => {
    await chooseCover({ 'POST /media': respondWithError(422, 'image_unreadable') });

    expect(await screen.findByText(/photo is damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('refuses an oversized file without sending it', async () => {
    const { api } = await chooseCover({}, buildPickedFile('huge.jpg', 60_000_000));

    expect(await screen.findByText(/over the 50 MB limit/)).toBeOnTheScreen();
    expect(api.getRequests('POST /media')).toEqual([]);
  });

  it('repeats the upload after refreshing an expired token', async () => {
    await chooseCover({
      'POST /auth/refresh': buildCredentials({ accessToken: 'refreshed' }),
      'POST /media': (request) =>
        request.accessToken === 'refreshed'
          ? MEDIA
          : respondWithError(401, 'token_expired')(request),
    });

    expect(await screen.findByRole('button', { name: 'Cover: remove' })).toBeOnTheScreen();
  });

  it('returns to the picker when the upload is cancelled', async () => {
    let finishUpload = () => {};
    const pendingResponse = new Promise((resolve) => (finishUpload = () => resolve(MEDIA)));
    await chooseCover({ 'POST /media': () => pendingResponse });

    await userEvent.press(await screen.findByRole('button', { name: 'Cancel upload' }));
    finishUpload();

    expect(await screen.findByRole('button', { name: 'Cover: Choose a photo' })).toBeOnTheScreen();
  });
});
