import { EventEmitter } from 'node:events';

import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { DeviceVideoPlayer } from './DeviceVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const source = { uri: 'https://api.test/uploads/1', headers: { Authorization: 'Bearer token' } };

function renderPlayer({ isActive = true, ...playerState } = {}) {
  const events = new EventEmitter();
  const player = {
    status: 'readyToPlay',
    duration: 600,
    play: jest.fn(),
    pause: jest.fn(),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    ...playerState,
  };
  useVideoPlayer.mockImplementation((videoSource, setUp) => {
    setUp(player);
    return player;
  });
  const handlers = {
    onProgress: jest.fn(),
    onPause: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<DeviceVideoPlayer source={source} startSeconds={95} isActive={isActive} {...handlers} />);
  return { events, handlers, player };
}

test('loads the source with its headers', () => {
  renderPlayer();

  expect(useVideoPlayer).toHaveBeenLastCalledWith(source, expect.any(Function));
});

test('seeks to startSeconds', () => {
  expect(renderPlayer().player.currentTime).toBe(95);
});

test('preserves the pitch at other speeds', () => {
  expect(renderPlayer().player.preservesPitch).toBe(true);
});

test('plays on mount', () => {
  expect(renderPlayer().player.play).toHaveBeenCalledTimes(1);
});

test.each([
  ['timeUpdate', { currentTime: 96 }, 'onProgress', [{ seconds: 96, duration: 600 }]],
  ['playingChange', { isPlaying: false }, 'onPause', [{ seconds: 95, duration: 600 }]],
  ['statusChange', { status: 'error' }, 'onError', []],
  ['playToEnd', {}, 'onEnd', []],
])('%s with %j calls %s', (eventName, payload, handlerName, expectedArguments) => {
  const { events, handlers } = renderPlayer();

  events.emit(eventName, payload);

  expect(handlers[handlerName].mock.calls).toEqual([expectedArguments]);
});

test('reports no position while the video loads', () => {
  const { events, handlers } = renderPlayer({ status: 'loading', duration: 0 });

  events.emit('timeUpdate', { currentTime: 0 });

  expect(handlers.onProgress).not.toHaveBeenCalled();
});

test('pauses while it is not active', () => {
  const { player } = renderPlayer({ isActive: false });

  expect(player.pause).toHaveBeenCalled();
});
