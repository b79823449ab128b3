import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { deviceCopyCache } from './deviceCopyCache';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

function createCachedFile(directoryName: string, name: string) {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true });
  return file;
}

test('a copy is deleted', () => {
  const file = createCachedFile('DocumentPicker', 'a.pdf');
  deviceCopyCache.deleteCopy(file.uri);
  expect(file.exists).toBe(false);
});

test('a copy that the system already purged is no error', () => {
  expect(() => deviceCopyCache.deleteCopy(new File(Paths.cache, 'gone.pdf').uri)).not.toThrow();
});

test('leftovers are deleted, except the retained photo', () => {
  const leftover = createCachedFile('ImageManipulator', 'b.jpg');
  const retainedPhoto = createCachedFile('ImagePicker', 'c.jpg');
  deviceCopyCache.deleteLeftovers(retainedPhoto.uri);
  expect([leftover.exists, retainedPhoto.exists]).toEqual([false, true]);
});

test("leftovers include expo-image's disk cache", () => {
  jest.mocked(Image.clearDiskCache).mockClear();
  deviceCopyCache.deleteLeftovers();
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('an imported PDF is moved, and is deleted as a leftover', async () => {
  const pickedFile = createCachedFile('Inbox', 'termo.pdf');
  const importedFile = new File(await deviceCopyCache.importPdf(pickedFile.uri));
  expect([pickedFile.exists, importedFile.exists]).toEqual([false, true]);

  deviceCopyCache.deleteLeftovers();
  expect(importedFile.exists).toBe(false);
});
