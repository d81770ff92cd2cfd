import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  type ClientMessage,
  type ServerMessage,
} from '@atobanashi/contract/live';
import { runInAction } from 'mobx';
import { afterEach, assert, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { Connectivity } from '../../src/core/connectivity';
import { LiveConnection } from '../../src/core/data/live-connection';

/** Longer than the delay of a watch message and of a first reconnection. */
const SETTLE_TIME_MS = 2000;
let sockets: FakeWebSocket[];

class FakeWebSocket {
  readonly sentMessages: ClientMessage[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    sockets.push(this);
  }

  send(json: string) {
    this.sentMessages.push(JSON.parse(json));
  }

  close() {
    this.isClosed = true;
  }

  receiveMessage(message: ServerMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

/** Returns a connection that the server has authenticated, and whose first ping is unanswered. */
function openConnection() {
  const options = {
    serverUrl: 'https://atobanashi.example',
    token: 'token',
    connectivity: new Connectivity(),
    onReady: vi.fn(),
    onUnauthorized: vi.fn(),
  };
  const live = new LiveConnection(options);
  live.watchContent('1');
  onTestFinished(live.start());
  const [socket] = sockets;
  assert(socket);
  socket.onopen?.();
  socket.receiveMessage({ type: 'ready' });
  return { ...options, live, socket };
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers().stubGlobal('WebSocket', FakeWebSocket);
});
afterEach(() => vi.useRealTimers().unstubAllGlobals());

test('sends the token in its first message instead of the URL, then the watched ids', () => {
  const { socket } = openConnection();

  expect(socket.url).toBe('wss://atobanashi.example/live');
  expect(socket.sentMessages).toEqual([
    { type: 'auth', token: 'token' },
    { type: 'watch', ids: ['1'] },
    { type: 'ping' },
  ]);
});

test('is ready only when the server has confirmed the watched ids', () => {
  const { socket, onReady } = openConnection();
  expect(onReady).not.toHaveBeenCalled();

  socket.receiveMessage({ type: 'pong' });

  expect(onReady).toHaveBeenCalledOnce();
});

test('reports the start of a watch on the pong that follows it', () => {
  const { live, socket } = openConnection();
  const onWatchStart = vi.fn();
  live.watchContent('2', onWatchStart);
  vi.advanceTimersByTime(SETTLE_TIME_MS);

  socket.receiveMessage({ type: 'pong' });
  expect(onWatchStart).not.toHaveBeenCalled();
  socket.receiveMessage({ type: 'pong' });

  expect(onWatchStart).toHaveBeenCalledOnce();
});

test('sends nothing for an id that is already watched', () => {
  const { live, socket } = openConnection();
  socket.sentMessages.length = 0;

  live.watchContent('1');
  vi.advanceTimersByTime(SETTLE_TIME_MS);

  expect(socket.sentMessages).toEqual([]);
});

test('reconnects after the server closes the socket', () => {
  openConnection().socket.onclose?.({ code: CLOSE_CODES.tryAgainLater });

  vi.advanceTimersByTime(SETTLE_TIME_MS);

  expect(sockets).toHaveLength(2);
});

test('reconnects when a heartbeat goes unanswered', () => {
  openConnection();

  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + SETTLE_TIME_MS);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('reports a refused token instead of reconnecting', () => {
  const { socket, onUnauthorized } = openConnection();

  socket.onclose?.({ code: CLOSE_CODES.unauthorized });
  vi.advanceTimersByTime(SETTLE_TIME_MS);

  expect(onUnauthorized).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});

test('holds no socket in the background', () => {
  const { connectivity } = openConnection();

  runInAction(() => (connectivity.isForeground = false));
  vi.advanceTimersByTime(10 * HEARTBEAT_INTERVAL_MS);

  expect(sockets).toMatchObject([{ isClosed: true }]);
});
