import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'random.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(
    jest.fn((...parts) => ({ uri: parts.at(-1), move: jest.fn() })),
    { downloadFileAsync: jest.fn(async (url, destination) => destination) },
  ),
}));

test('a PDF is shared under its own name', async () => {
  await sharing.sharePdf({ html: '<p>Quote</p>', name: 'Quote-0019.pdf' });

  expect(Sharing.shareAsync.mock.lastCall[0]).toBe('Quote-0019.pdf');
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

test('a file name cannot leave its directory', async () => {
  await sharing.shareRemoteFile({ url: 'https://api.test/uploads/1', name: '../molde.pdf' });

  expect(Sharing.shareAsync.mock.lastCall[0]).toBe('.._molde.pdf');
});
