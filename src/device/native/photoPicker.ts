import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../types';

const MAX_PHOTO_SIDE = 1600;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_SIDE,
      maxHeight: MAX_PHOTO_SIDE,
      quality: 0.9,
      // Makes iOS convert HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    const asset = assets?.[0];
    return asset?.uri
      ? { uri: asset.uri, name: asset.fileName ?? 'photo.jpg', type: asset.type ?? 'image/jpeg' }
      : null;
  },
};
