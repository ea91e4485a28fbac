import { createContext, use } from 'react';

/**
 * What a bubble needs from its room. It changes rarely, because every bubble renders when it does.
 * @typedef {object} Room
 * @property {string} memberId
 * @property {boolean} isGroup
 * @property {Set<string>} blockedIds
 * @property {'readOnly' | 'muted' | 'blocked' | 'unavailable' | null} restriction
 * @property {string | null} downloadingId
 * @property {(sheet: {type: string, message?: object, member?: object}) => void} openSheet
 * @property {(upload: object, photos?: object[]) => void} openAttachment
 * @property {(message: object) => void} startReply
 * @property {(message: object) => void} startEdit
 * @property {(sequence: number) => void} jumpToMessage
 */
export const RoomContext = createContext(null);

/** @returns {Room} */
export function useRoom() {
  return use(RoomContext);
}
