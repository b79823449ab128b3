import { File, Paths } from 'expo-file-system';

import { deviceCopyCache } from './deviceCopyCache';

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
