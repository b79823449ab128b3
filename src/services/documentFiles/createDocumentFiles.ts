import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import {
  PickError,
  type CopyCache,
  type DocumentFiles,
  type Photo,
  type PickErrorCode,
} from './documentFiles';
import { isUnedited } from './photoGeometry';
import { renderPhotoEdit } from './renderPhotoEdit';

const IMAGE_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  // The picker's own crop is always square on iOS, which cuts an A4 page.
  allowsEditing: false,
  // At full quality the file is copied as it is, without being decoded.
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};
/** Any other format, such as HEIC, is converted before the reader gets it. */
const READABLE_MIME_TYPES = ['image/jpeg', 'image/png'];

function rejectWith(code: PickErrorCode): () => never {
  return () => {
    throw new PickError(code);
  };
}

/** Android 7 to 9 also asks for storage access as the camera opens, and rejects on a refusal. */
function rejectCameraLaunch(error: { code?: string }): never {
  const isRefusal = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
  throw new PickError(isRefusal ? 'cameraDenied' : 'cameraUnavailable');
}

/** The system camera and pickers. The gallery and file pickers need no permission. */
export function createDocumentFiles(cache: CopyCache): DocumentFiles {
  const copyUris = new Set<string>();

  function trackCopy(uri: string): string {
    copyUris.add(uri);
    return uri;
  }

  function toPhoto({ assets }: ImagePickerResult): Photo | null {
    const [asset] = assets ?? [];
    if (!asset) return null;
    const { uri, width, height, mimeType } = asset;
    trackCopy(uri);
    if (width <= 0 || height <= 0) throw new PickError('corruptPhoto');
    return { uri, width, height, mimeType };
  }

  return {
    async takePhoto() {
      const { granted, canAskAgain } = await requestCameraPermissionsAsync();
      if (!granted) throw new PickError(canAskAgain ? 'cameraDenied' : 'cameraBlocked');
      return toPhoto(await launchCameraAsync(IMAGE_OPTIONS).catch(rejectCameraLaunch));
    },

    async choosePhoto() {
      return toPhoto(
        await launchImageLibraryAsync(IMAGE_OPTIONS).catch(rejectWith('pickerFailed')),
      );
    },

    async choosePdf() {
      // iOS already hands over a copy, but in a directory that `deleteLeftovers` does not cover.
      const isIos = Platform.OS === 'ios';
      const { assets } = await getDocumentAsync({
        type: 'application/pdf',
        base64: false,
        copyToCacheDirectory: !isIos,
      }).catch(rejectWith('pickerFailed'));
      const [asset] = assets ?? [];
      if (!asset) return null;
      trackCopy(asset.uri);
      if (!isIos) return asset.uri;
      return trackCopy(await cache.importPdf(asset.uri).catch(rejectWith('pickerFailed')));
    },

    async editPhoto(photo, edit) {
      if (isUnedited(edit) && READABLE_MIME_TYPES.includes(photo.mimeType ?? '')) return photo.uri;
      return trackCopy(await renderPhotoEdit(photo, edit).catch(rejectWith('corruptPhoto')));
    },

    deleteCopies() {
      copyUris.forEach((uri) => cache.deleteCopy(uri));
      copyUris.clear();
    },

    async recoverPhoto() {
      const photo = await getPendingResultAsync()
        .then((result) => (result && 'assets' in result ? toPhoto(result) : null))
        .catch(() => null);
      cache.deleteLeftovers(photo?.uri);
      return photo;
    },
  };
}
