import { calculateBackoff, SocketClient } from './SocketClient';

function connectClient() {
  const sockets = [];
  const client = new SocketClient(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  client.connect('token');
  return {
    client,
    sockets,
    receiveFrame: (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) }),
    closeSocket: (code = 1006) => sockets.at(-1).onclose({ code }),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('backoff doubles from 1 s up to 30 s', () => {
  expect([0, 1, 2, 5, 50].map(calculateBackoff)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

test('jitter shortens the backoff by at most a fifth', () => {
  Math.random.mockReturnValue(1);

  expect(calculateBackoff(0)).toBe(800);
});

test('waits longer after each failed attempt', () => {
  const { sockets, closeSocket } = connectClient();
  closeSocket();
  jest.advanceTimersByTime(1000);
  closeSocket();

  jest.advanceTimersByTime(1999);

  expect(sockets).toHaveLength(2);
});

test('resets the backoff after a ready frame', () => {
  const { sockets, closeSocket, receiveFrame } = connectClient();
  closeSocket();
  jest.advanceTimersByTime(1000);
  receiveFrame('ready');
  closeSocket();

  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(3);
});

test('reconnects when a heartbeat is not answered', () => {
  const { sockets, receiveFrame } = connectClient();
  receiveFrame('ready');

  jest.advanceTimersByTime(25_000 + 10_000 + 1000);

  expect(sockets).toHaveLength(2);
});

test('stays connected while heartbeats are answered', () => {
  const { sockets, receiveFrame } = connectClient();
  receiveFrame('ready');
  jest.advanceTimersByTime(25_000);
  receiveFrame('pong');

  jest.advanceTimersByTime(20_000);

  expect(sockets).toHaveLength(1);
});

test.each([
  [4401, 'unauthenticated'],
  [4403, 'inactive'],
])('close code %i ends the session as %s, with no reconnection', (code, reason) => {
  const { client, sockets, closeSocket } = connectClient();
  const listener = jest.fn();
  client.subscribe('session.ended', listener);

  closeSocket(code);
  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledWith({ type: 'session.ended', reason });
  expect(sockets).toHaveLength(1);
});

test('refuses to send before the ready frame', () => {
  const { client } = connectClient();

  expect(client.send({ type: 'message.send' })).toBe(false);
});
