import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker } from '../filePicker';

/** Both system pickers run outside the app's process, so neither needs a permission. */
export const nativeFilePicker: FilePicker = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      // With these two options the picker copies the file instead of re-encoding it.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
      uri,
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      sizeBytes: fileSize ?? null,
    }));
  },

  async pickDocument(mimeType) {
    const { assets } = await getDocumentAsync({
      type: mimeType,
      copyToCacheDirectory: true,
      base64: false,
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },
};
