import { File, Paths } from 'expo-file-system';

import { DAY, HOUR } from '@/constants/time';

import { discardPicture, sweepPictures } from './pictures';

// Expo's in-memory file system dates every file to the first second of 1970.
const setAge = (age) => jest.spyOn(Date, 'now').mockReturnValue(age);

function write(folder, name) {
  const file = new File(folder, name);
  file.write('pixels');
  return file;
}

const writeTemporary = () => [
  write(Paths.cache, 'emberglass-1785000000000.png'),
  write(Paths.cache, 'AirMapSnapshot4837261.png'),
  write(Paths.document, 'snapshot-1785000000.12345600000000000000.png'),
];
const existing = (files) => files.map((file) => file.exists);

afterEach(() => jest.restoreAllMocks());

test('discards a map snapshot by its URI or its bare path, but not a card', () => {
  const files = writeTemporary();
  discardPicture(files[0].uri);
  discardPicture(files[1].uri);
  discardPicture(files[2].uri.replace('file://', ''));
  expect(existing(files)).toEqual([true, false, false]);
});

test('discarding a picture that is gone is harmless', () => {
  expect(() => discardPicture('file:///nowhere/snapshot-1.png')).not.toThrow();
});

test('a sweep spares recent pictures and deletes old ones', () => {
  const files = writeTemporary();
  setAge(HOUR);
  sweepPictures();
  expect(existing(files)).toEqual([true, true, true]);
  setAge(2 * DAY);
  sweepPictures();
  expect(existing(files)).toEqual([false, false, false]);
});

test('a sweep touches nothing else', () => {
  const files = [write(Paths.document, 'emberglass.db'), write(Paths.cache, 'ExponentAsset-1.png')];
  setAge(2 * DAY);
  sweepPictures();
  expect(existing(files)).toEqual([true, true]);
});

test('a picture that cannot be deleted does not stop the sweep', () => {
  const files = writeTemporary();
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Busy');
  });
  setAge(2 * DAY);
  sweepPictures();
  expect(existing(files).filter(Boolean)).toHaveLength(1);
});
