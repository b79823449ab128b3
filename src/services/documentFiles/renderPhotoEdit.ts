import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from './documentFiles';
import { fitSize, rotateSize, toCropRectangle, type PhotoEdit } from './photoGeometry';

/** More pixels do not improve recognition, and a 100-megapixel bitmap exhausts a phone's memory. */
const MAX_SIDE = 4096;
const JPEG_QUALITY = 0.92;

/** Writes `photo`, rotated and cropped, to a new JPEG file and resolves with its URI. */
export async function renderPhotoEdit(photo: Photo, edit: PhotoEdit): Promise<string> {
  const size = fitSize(photo, { width: MAX_SIDE, height: MAX_SIDE });
  // Unlike the manipulator, expo-image downsamples while it decodes.
  const source = await Image.loadAsync(photo.uri, { maxWidth: MAX_SIDE, maxHeight: MAX_SIDE });
  const context = ImageManipulator.manipulate(source);
  try {
    const image = await context
      .resize(size)
      .rotate(edit.quarterTurns * 90)
      .crop(toCropRectangle(edit.crop, rotateSize(size, edit.quarterTurns)))
      .renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
    source.release();
    // `loadAsync` has no cache policy, and keeps a copy on disk.
    await Image.clearDiskCache();
  }
}
