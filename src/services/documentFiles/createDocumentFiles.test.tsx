import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createDocumentFiles } from './createDocumentFiles';
import { NO_EDIT } from './photoGeometry';
import { renderPhotoEdit } from './renderPhotoEdit';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('./renderPhotoEdit');

const picker = jest.mocked(ImagePicker);
const PHOTO = { uri: 'file:///cache/a.jpg', width: 3000, height: 4000, mimeType: 'image/jpeg' };
const EDITED_URI = 'file:///cache/edited.jpg';
const IMPORTED_URI = 'file:///cache/document.pdf';

function setCameraPermission(granted: boolean, canAskAgain: boolean) {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    canAskAgain,
    status: granted ? GRANTED : DENIED,
    expires: 'never',
  });
}

function createFiles() {
  const cache = {
    importPdf: async () => IMPORTED_URI,
    deleteCopy: jest.fn(),
    deleteLeftovers: jest.fn(),
  };
  return { cache, files: createDocumentFiles(cache) };
}

beforeEach(() => {
  setCameraPermission(true, true);
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
  jest.mocked(renderPhotoEdit).mockResolvedValue(EDITED_URI);
});

test.each([
  [true, 'cameraDenied'],
  [false, 'cameraBlocked'],
])('a refusal with canAskAgain %s is %s', async (canAskAgain, code) => {
  setCameraPermission(false, canAskAgain);
  await expect(createFiles().files.takePhoto()).rejects.toMatchObject({ code });
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'cameraDenied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'cameraUnavailable'],
])('the launch error %s is %s', async (nativeCode, code) => {
  picker.launchCameraAsync.mockRejectedValue({ code: nativeCode });
  await expect(createFiles().files.takePhoto()).rejects.toMatchObject({ code });
});

test('an image that Android could not measure is corrupt', async () => {
  const assets = [{ ...PHOTO, width: -1, height: -1 }];
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  await expect(createFiles().files.choosePhoto()).rejects.toMatchObject({ code: 'corruptPhoto' });
});

test('a cancelled file picker resolves with null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(createFiles().files.choosePdf()).resolves.toBeNull();
});

test('a picked PDF is imported into the cache on iOS only', async () => {
  const asset = { uri: 'file:///picked/termo.pdf', name: 'termo.pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const expectedUri = Platform.OS === 'ios' ? IMPORTED_URI : asset.uri;
  await expect(createFiles().files.choosePdf()).resolves.toBe(expectedUri);
});

test.each([
  ['image/jpeg', PHOTO.uri],
  ['image/heic', EDITED_URI],
])('an unedited %s photo is read from %s', async (mimeType, uri) => {
  await expect(createFiles().files.editPhoto({ ...PHOTO, mimeType }, NO_EDIT)).resolves.toBe(uri);
});

test('the picked photo and its edit are both deleted', async () => {
  const { cache, files } = createFiles();
  await files.takePhoto();
  await files.editPhoto(PHOTO, { ...NO_EDIT, quarterTurns: 1 });
  files.deleteCopies();
  expect(cache.deleteCopy.mock.calls).toEqual([[PHOTO.uri], [EDITED_URI]]);
});

test('a pending photo is spared when leftovers are deleted', async () => {
  const { cache, files } = createFiles();
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
  await expect(files.recoverPhoto()).resolves.toEqual(PHOTO);
  expect(cache.deleteLeftovers).toHaveBeenCalledWith(PHOTO.uri);
});

test('a pending error recovers nothing', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: 'Failed' });
  await expect(createFiles().files.recoverPhoto()).resolves.toBeNull();
});
