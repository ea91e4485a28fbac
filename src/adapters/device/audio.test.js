import { act, render } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { PermissionDeniedError } from '../errors';
import { startPlayback } from './audio';
import { DeviceAudioRecorder } from './DeviceAudioRecorder';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 9000 })) }));

function createMocks(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}

function createPlayback() {
  const player = createMocks('play', 'pause', 'seekTo', 'setPlaybackRate', 'remove', 'release');
  player.addListener = jest.fn(() => ({ remove() {} }));
  Audio.createAudioPlayer.mockReturnValue(player);
  const handlers = createMocks('onProgress', 'onEnd', 'onError');
  const playback = startPlayback({ source: {}, startSeconds: 12, getRate: () => 1.5, ...handlers });
  const emitStatus = (status) => act(async () => player.addListener.mock.calls[0][1](status));
  return { player, playback, handlers, emitStatus };
}

function renderRecorder({ granted = true } = {}) {
  const recorder = {
    ...createMocks('prepareToRecordAsync', 'record', 'stop'),
    uri: 'file:///recording.m4a',
    getStatus: () => ({ durationMillis: 1500, metering: -160 }),
  };
  Audio.useAudioRecorder.mockReturnValue(recorder);
  Audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted });
  const props = { ref: createRef(), ...createMocks('onProgress', 'onError') };
  const { unmount } = render(<DeviceAudioRecorder {...props} />);
  return { recorder, unmount, ...props };
}

beforeEach(() => jest.useFakeTimers());

test('a loaded player seeks exactly and plays at the chosen rate', async () => {
  const { player, emitStatus } = createPlayback();

  await emitStatus({ isLoaded: true });

  expect(player.seekTo.mock.calls).toEqual([[12, 0, 0]]);
  expect(player.setPlaybackRate).toHaveBeenCalledWith(1.5);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a player that is released during its first seek does not play', async () => {
  const { player, playback, emitStatus } = createPlayback();
  player.seekTo.mockImplementation(playback.release);

  await emitStatus({ isLoaded: true });

  expect(player.play).not.toHaveBeenCalled();
});

test.each([
  [{ error: 'Source error' }, 'onError', []],
  [{ didJustFinish: true }, 'onEnd', []],
  [
    { currentTime: 3, playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' },
    'onProgress',
    [{ seconds: 3, isPlaying: true }],
  ],
])('the status %j calls %s', async (status, handlerName, expectedArguments) => {
  const { handlers, emitStatus } = createPlayback();
  await emitStatus({ isLoaded: true });

  await emitStatus(status);

  expect(handlers[handlerName].mock.calls).toEqual([expectedArguments]);
});

test('a release pauses first only on Android', () => {
  const { player, playback } = createPlayback();

  playback.release();

  expect(player.pause).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the recorder reports its time and level', async () => {
  const { onProgress } = renderRecorder();

  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(onProgress).toHaveBeenCalledWith({ seconds: 1.5, level: 0 });
});

test('the recorder stops with a file to upload', async () => {
  const { ref } = renderRecorder();
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(await ref.current.stop()).toMatchObject({ mime: 'audio/mp4', size: 9000 });
});

test('a denied microphone is reported', async () => {
  const { onError } = renderRecorder({ granted: false });

  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(onError).toHaveBeenCalledWith(expect.any(PermissionDeniedError));
});

test('an unmount during the permission prompt records nothing', async () => {
  const { recorder, unmount } = renderRecorder();

  unmount();
  await jest.advanceTimersByTimeAsync(0);

  expect(recorder.record).not.toHaveBeenCalled();
  expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});
