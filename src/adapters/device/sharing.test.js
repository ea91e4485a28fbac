import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { testOnAndroid, testOnIos } from '../../testing/platforms';
import { sharing } from './sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'random.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(
    jest.fn((...parts) => ({ uri: parts.at(-1), contentUri: 'content://file', move: jest.fn() })),
    { downloadFileAsync: jest.fn(async (url, destination) => destination) },
  ),
}));

const PDF = { url: 'https://api.test/uploads/1', name: 'a.pdf', mime: 'application/pdf' };

beforeEach(() => jest.clearAllMocks());

test('a PDF is shared under its own name', async () => {
  await sharing.sharePdf({ html: '<p>Quote</p>', name: 'Quote-0019.pdf' });

  expect(Sharing.shareAsync.mock.lastCall[0]).toBe('Quote-0019.pdf');
});

test('a PDF ignores the font size of the phone', async () => {
  await sharing.sharePdf({ html: '<p>Quote</p>', name: 'Quote.pdf' });

  expect(Print.printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

test('a PDF is printed on A4', async () => {
  await sharing.sharePdf({ html: '<p>Quote</p>', name: 'Quote-0019.pdf' });

  expect(Print.printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test('a download carries the authorization header', async () => {
  const headers = { Authorization: 'Bearer token' };

  await sharing.shareRemoteFile({ url: 'https://api.test/uploads/1', headers, name: 'a.pdf' });

  expect(File.downloadFileAsync.mock.lastCall[2]).toEqual({ headers });
});

test.each([
  ['../molde.pdf', '.._molde.pdf'],
  ['Pattern [A4].pdf', 'Pattern (A4).pdf'],
  ['x^2 {a}.pdf', 'x_2 _a_.pdf'],
  [`${'型'.repeat(150)}.pdf`, `${'型'.repeat(59)}.pdf`],
])('the name %s is stored as %s', async (name, expected) => {
  await sharing.shareRemoteFile({ ...PDF, name });

  expect(Sharing.shareAsync.mock.lastCall[0]).toBe(expected);
});

testOnAndroid('a file opens in a viewer that may read it', async () => {
  await sharing.openRemoteFile(PDF);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://file',
    type: 'application/pdf',
    flags: 1,
  });
});

testOnAndroid('a file without a viewer opens in the share sheet', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await sharing.openRemoteFile(PDF);

  expect(Sharing.shareAsync).toHaveBeenCalledTimes(1);
});

testOnIos('a file opens in the share sheet', async () => {
  await sharing.openRemoteFile(PDF);

  expect(Sharing.shareAsync).toHaveBeenCalledTimes(1);
});
