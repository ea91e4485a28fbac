import { API_URL } from './config';
import { SocketClient } from './SocketClient';

/** The app's one socket. The session connects and disconnects it. */
export const socket = new SocketClient(
  (token) => new WebSocket(`${API_URL.replace(/^http/, 'ws')}/ws?token=${token}`),
);
