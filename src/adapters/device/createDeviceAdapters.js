import { socket } from '../../api/socket';
import { startPlayback } from './audio';
import { cacheStorage } from './cacheStorage';
import { calendar } from './calendar';
import { connectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { DeviceAudioRecorder } from './DeviceAudioRecorder';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';
import { DeviceWebView } from './DeviceWebView';
import { pickers } from './pickers';
import { createPushService } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { system } from './system';

/** @returns {import('../context').Adapters} */
export function createDeviceAdapters() {
  return {
    audio: { Recorder: DeviceAudioRecorder, startPlayback },
    cacheStorage,
    calendar,
    connectivity,
    crashReporter: createCrashReporter(),
    datePicker,
    pickers,
    push: createPushService(socket),
    secureStorage,
    sharing,
    system,
    VideoPlayer: DeviceVideoPlayer,
    WebView: DeviceWebView,
  };
}
