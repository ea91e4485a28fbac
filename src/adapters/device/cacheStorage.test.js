import { File, Paths } from 'expo-file-system';

import { cacheStorage } from './cacheStorage';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache/' } }));

test('a value is written to the cache directory, which is not backed up', async () => {
  const write = jest.fn();
  File.mockReturnValue({ write });

  await cacheStorage.setItem('queryCache', 'text');

  expect(File).toHaveBeenLastCalledWith(Paths.cache, 'queryCache.jsonl');
  expect(write).toHaveBeenCalledWith('text');
});

test('a file that the system removed reads as null', async () => {
  File.mockReturnValue({ exists: false });

  expect(await cacheStorage.getItem('queryCache')).toBeNull();
});

test.each([
  [true, 1],
  [false, 0],
])('removal with exists=%s deletes %i times', async (exists, expectedCount) => {
  const file = { exists, delete: jest.fn() };
  File.mockReturnValue(file);

  await cacheStorage.removeItem('queryCache');

  expect(file.delete).toHaveBeenCalledTimes(expectedCount);
});
