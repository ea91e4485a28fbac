import { createContext, use } from 'react';

/**
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string} name
 * @property {string} mime
 * @property {number} size In bytes.
 * @property {object} formPart The value to append to a FormData.
 * @property {boolean} [isDocument] Picked as a file, so the server keeps its image data.
 */

/** @typedef {{url: string, headers: object, name: string, mime: string}} RemoteFile */

/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */

/**
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Returns the installation id.
 * @property {(handler: (notification: object) => void) => () => void} onReceive
 * @property {(handler: (notification: object) => void) => () => void} onOpen Called on a tap.
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(notification: {id: string, title: string, body: string, path: string}) => Promise<void>} show
 * @property {() => Promise<{id: string, category?: string, path?: string}[]>} listShown
 *   Those of earlier launches too.
 * @property {(id: string) => Promise<void>} dismiss Does nothing if `id` is not displayed.
 * @property {() => Promise<void>} dismissAll
 */

/**
 * Loads `source`, then plays it from `startSeconds`. Only `release` may precede the first `onProgress`.
 * @callback StartPlayback
 * @param {{source: {uri: string, headers?: object}, startSeconds: number, getRate: () => number,
 *   onProgress: (status: {seconds: number, isPlaying: boolean}) => void, onEnd: Function, onError: Function}} options
 * @returns {{play: Function, pause: Function, seekTo: Function, setRate: Function, release: Function}}
 */

/**
 * @typedef {object} Adapters
 * @property {{Recorder: Function, startPlayback: StartPlayback}} audio
 * @property {{getItem: Function, setItem: Function, deleteItem: Function}} secureStorage
 * @property {{getItem: Function, setItem: Function, removeItem: Function}} cacheStorage
 *   For large strings. It is not backed up, and the system may empty it.
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => () => void}} connectivity
 * @property {PushService} push
 * @property {{addEvent: (event: {file: RemoteFile, title: string, notes: string, startDate: Date, endDate: Date, allDay: boolean}) => Promise<void>}} calendar
 * @property {{recordError: (error: Error) => void}} crashReporter
 * @property {object} pickers
 * @property {(source: 'camera' | 'library') => Promise<PickedFile | null>} pickers.pickPhoto
 * @property {(maxCount: number) => Promise<PickedFile[]>} pickers.pickPhotos From the library.
 * @property {() => Promise<PickedFile | null>} pickers.recoverPhoto The photo of a picker that outlived the app.
 * @property {() => Promise<PickedFile | null>} pickers.pickDocument
 * @property {() => Promise<PickedFile | null>} pickers.pickVideo From the photo library.
 * @property {object} sharing
 * @property {(file: RemoteFile) => Promise<void>} sharing.openRemoteFile
 * @property {(file: RemoteFile) => Promise<void>} sharing.shareRemoteFile
 * @property {(document: {html: string, name: string}) => Promise<void>} sharing.sharePdf
 * @property {(text: string) => Promise<void>} sharing.shareText
 * @property {object} system
 * @property {() => Promise<void>} system.openSettings
 * @property {(url: string) => Promise<void>} system.openUrl
 * @property {() => void} system.playHaptic
 * @property {() => Promise<void>} system.clearCachedFiles
 * @property {() => void} system.restartApp
 * @property {{Picker: Function, isInline: boolean}} datePicker
 * @property {Function} VideoPlayer
 * @property {Function} WebView
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
  return use(AdaptersContext);
}
