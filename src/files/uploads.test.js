import fileNames from '../../cases/file-names.json';
import { checkFile } from './uploads';

const SIZE_LIMIT = 25 * 1024 * 1024;

test.each(fileNames.refused)('refuses the executable "%s"', (name) => {
  expect(() => checkFile({ name, size: 1 })).toThrow('Programs can’t be shared here.');
});

test.each(fileNames.accepted)('accepts "%s" at the size limit', (name) => {
  expect(() => checkFile({ name, size: SIZE_LIMIT })).not.toThrow();
});

test('refuses a file past the size limit', () => {
  expect(() => checkFile({ name: 'scan.pdf', size: SIZE_LIMIT + 1 })).toThrow('25 MB');
});
