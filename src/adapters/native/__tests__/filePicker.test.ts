import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFilePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null } as const;

describe('nativeFilePicker', () => {
  it('requests unmodified originals', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);

    await nativeFilePicker.pickImages(50);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: 50,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  it('names an image without a file name after its URI', async () => {
    const asset = { uri: 'file:///cache/a.heic', width: 1, height: 1, fileName: null };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await nativeFilePicker.pickImages(1)).toEqual([
      { uri: asset.uri, name: 'a.heic', sizeBytes: null },
    ]);
  });

  it('copies a document to the cache, where the uploader can read it', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

    expect(await nativeFilePicker.pickDocument('application/pdf')).toBeNull();
    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'application/pdf', copyToCacheDirectory: true }),
    );
  });
});
