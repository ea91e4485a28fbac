import { describeFile } from './attachments';

jest.mock('../lib/region', () => ({
  ...jest.requireActual('../lib/region'),
  DEVICE_LOCALE: 'pt-BR',
}));

test.each([
  [{ name: 'molde.pdf', size: 1_260_000 }, 'PDF · 1,2 MB'],
  [{ name: 'bainha.mp4', size: 2000, durationSeconds: 65 }, '1:05 · 2 KB'],
  [{ name: 'molde', size: 1 }, '1 KB'],
])('describeFile of %j on a Brazilian phone is %s', (file, expected) => {
  expect(describeFile(file)).toBe(expected);
});
