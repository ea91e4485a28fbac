const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const JITTER_RATIO = 0.2;
const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

const SESSION_END_REASONS = { 4401: 'unauthenticated', 4403: 'inactive' };

export function calculateBackoff(attemptCount) {
  const delay = Math.min(INITIAL_BACKOFF_MS * 2 ** attemptCount, MAX_BACKOFF_MS);
  return delay * (1 - JITTER_RATIO * Math.random());
}

/**
 * A WebSocket that reconnects with backoff and detects a dead connection by heartbeat.
 *
 * `subscribe` takes a frame type, including `ready` after each (re)connection, or one of the
 * local events `disconnected` and `session.ended`.
 */
export class SocketClient {
  isReady = false;

  #createWebSocket;
  #listeners = new Map();
  #webSocket = null;
  #token = null;
  #attemptCount = 0;
  #timer = null;

  constructor(createWebSocket) {
    this.#createWebSocket = createWebSocket;
  }

  /** Connect now, dropping any current connection and backoff. */
  connect(token) {
    this.#token = token;
    this.#attemptCount = 0;
    this.#open();
  }

  disconnect() {
    this.#token = null;
    this.#close();
  }

  /** @returns {boolean} Whether `frame` was written. Nothing is queued. */
  send(frame) {
    if (this.isReady) this.#webSocket.send(JSON.stringify(frame));
    return this.isReady;
  }

  /** @returns {() => void} The function that unsubscribes. */
  subscribe(type, listener) {
    if (!this.#listeners.has(type)) this.#listeners.set(type, new Set());
    this.#listeners.get(type).add(listener);
    return () => this.#listeners.get(type).delete(listener);
  }

  #open() {
    this.#close();
    this.#webSocket = this.#createWebSocket(this.#token);
    this.#webSocket.onmessage = (event) => this.#handleFrame(JSON.parse(event.data));
    this.#webSocket.onclose = (event) => this.#handleClose(event.code);
    this.#expectResponse();
  }

  #close() {
    clearTimeout(this.#timer);
    if (!this.#webSocket) return;
    this.#webSocket.onmessage = null;
    this.#webSocket.onclose = null;
    this.#webSocket.close();
    this.#webSocket = null;
    if (this.isReady) {
      this.isReady = false;
      this.#emit({ type: 'disconnected' });
    }
  }

  #handleFrame(frame) {
    if (frame.type === 'ready') {
      this.isReady = true;
      this.#attemptCount = 0;
    }
    if (frame.type === 'ready' || frame.type === 'pong') {
      this.#setTimer(() => this.#sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    }
    this.#emit(frame);
  }

  #handleClose(code) {
    this.#close();
    const reason = SESSION_END_REASONS[code];
    if (reason) {
      this.#emit({ type: 'session.ended', reason });
    } else if (this.#token) {
      this.#setTimer(() => this.#open(), calculateBackoff(this.#attemptCount++));
    }
  }

  #sendHeartbeat() {
    this.send({ type: 'ping' });
    this.#expectResponse();
  }

  #expectResponse() {
    this.#setTimer(() => this.#handleClose(), RESPONSE_TIMEOUT_MS);
  }

  #setTimer(callback, delay) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(callback, delay);
  }

  #emit(frame) {
    this.#listeners.get(frame.type)?.forEach((listener) => listener(frame));
  }
}
