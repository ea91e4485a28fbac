import './preview.css';

import { startPlayback } from './audioPlayback';
import { BrowserAudioRecorder } from './BrowserAudioRecorder';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { BrowserWebView } from './BrowserWebView';
import { datePicker } from './datePicker';
import { overrideFontScale } from './fontScale';
import { pickers } from './pickers';
import { provideRandomUuid } from './randomUuid';
import { sharing } from './sharing';

const secureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

const cacheStorage = {
  getItem: async (key) => localStorage.getItem(`cache.${key}`),
  setItem: async (key, value) => localStorage.setItem(`cache.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`cache.${key}`),
};

const connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** What a phone would hand to the system is recorded in `window.systemCalls`. */
function recordCall(name, argument) {
  (window.systemCalls ??= []).push({ name, argument });
  console.info(name, argument ?? '');
}

const system = {
  openSettings: async () => recordCall('openSettings'),
  openUrl: async (url) => recordCall('openUrl', url),
  playHaptic() {},
  async clearCachedFiles() {},
  restartApp: () => window.location.reload(),
};

/** Stand-ins for the native capabilities, for the browser preview and the end-to-end tests. */
export function createBrowserAdapters() {
  overrideFontScale();
  provideRandomUuid();
  return {
    audio: { Recorder: BrowserAudioRecorder, startPlayback },
    cacheStorage,
    calendar: { addEvent: ({ file }) => sharing.openRemoteFile(file) },
    connectivity,
    crashReporter: { recordError: (error) => recordCall('recordError', error.name) },
    datePicker,
    pickers,
    secureStorage,
    sharing: { ...sharing, shareText: async (text) => recordCall('shareText', text) },
    system,
    VideoPlayer: BrowserVideoPlayer,
    WebView: BrowserWebView,
  };
}
