import AsyncStorage from '@react-native-async-storage/async-storage';

import { PickError, type DocumentFiles } from '../src/services/documentFiles/documentFiles';

/** Holds `cameraDenied` or `cameraBlocked`. Browser tests seed it. */
export const CAMERA_REFUSAL_KEY = 'dev/cameraRefusal';

/** The browser's file input asks for no permission, so a refusal comes from storage. */
export function withCameraRefusal(documentFiles: DocumentFiles): DocumentFiles {
  return {
    ...documentFiles,
    async takePhoto() {
      const code = await AsyncStorage.getItem(CAMERA_REFUSAL_KEY);
      if (code === 'cameraDenied' || code === 'cameraBlocked') throw new PickError(code);
      return documentFiles.takePhoto();
    },
  };
}
