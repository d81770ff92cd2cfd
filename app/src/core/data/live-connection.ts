import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  type ClientMessage,
  type LiveEvent,
  type ServerMessage,
} from '@atobanashi/contract/live';
import { reaction } from 'mobx';
import type { Unsubscribe } from '../../platform/platform';
import type { SessionEndReason } from '../api';
import type { Connectivity } from '../connectivity';
import { createThrottledTask } from '../throttle';
import { WatchList } from './watch-list';

const WATCH_DELAY_MS = 100;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 20_000;

interface LiveOptions {
  serverUrl: string;
  token: string;
  connectivity: Connectivity;
  /** Called after each connection. Events before it were missed, so the caller refetches. */
  onReady(): void;
  onUnauthorized(reason: SessionEndReason): void;
}

/** A WebSocket that is open while the app is online and in the foreground. */
export class LiveConnection {
  private socket: WebSocket | undefined;
  private isReady = false;
  private isAwaitingMessage = false;
  private failureCount = 0;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private sentIds: string[] = [];
  private watchStartHandlers: (() => void)[] = [];
  /** One entry for each unanswered ping. A pong confirms every message before its ping. */
  private pongHandlers: (() => void)[][] = [];
  private readonly listeners = new Set<(event: LiveEvent) => void>();
  private readonly watchList = new WatchList();
  private readonly watchTask = createThrottledTask(() => this.sendWatchList(), WATCH_DELAY_MS);

  constructor(private readonly options: LiveOptions) {}

  start(): Unsubscribe {
    const { connectivity } = this.options;
    const stopReaction = reaction(
      () => connectivity.isOnline && connectivity.isForeground,
      (isActive) => (isActive ? this.connect() : this.disconnect()),
      { fireImmediately: true },
    );
    return () => {
      stopReaction();
      this.disconnect();
    };
  }

  addEventListener(listener: (event: LiveEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** If the open socket does not watch `id` yet, calls `onWatchStart` once the server does. */
  watchContent(id: string, onWatchStart?: () => void): Unsubscribe {
    this.watchList.retainId(id);
    if (this.isReady && !this.sentIds.includes(id)) {
      if (onWatchStart) this.watchStartHandlers.push(onWatchStart);
      this.watchTask.schedule();
    }
    return () => this.watchList.releaseId(id);
  }

  private connect(): void {
    const socket = new WebSocket(this.options.serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => this.sendMessage({ type: 'auth', token: this.options.token });
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODES.unauthorized) this.options.onUnauthorized('expired');
      else if (code === CLOSE_CODES.accountDeleted) this.options.onUnauthorized('deleted');
      else this.scheduleReconnect();
    };
    this.socket = socket;
    this.isAwaitingMessage = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  private disconnect(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    this.watchTask.cancel();
    this.isReady = false;
    this.watchStartHandlers = [];
    this.pongHandlers = [];
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const delayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
    );
    this.failureCount += 1;
    // Jitter spreads the reconnections after a server restart.
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random()));
  }

  // A socket that loses its signal, in a tunnel for example, fires no close event.
  private checkHeartbeat(): void {
    if (this.isAwaitingMessage) return this.scheduleReconnect();
    this.isAwaitingMessage = true;
    this.sendPing([]);
  }

  private handleMessage(message: ServerMessage): void {
    this.isAwaitingMessage = false;
    if (message.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
      this.watchStartHandlers = [() => this.options.onReady()];
      this.sendWatchList();
    } else if (message.type === 'pong') {
      this.pongHandlers.shift()?.forEach((handler) => handler());
    } else {
      this.listeners.forEach((listener) => listener(message));
    }
  }

  private sendWatchList(): void {
    this.sentIds = this.watchList.getIds();
    this.sendMessage({ type: 'watch', ids: this.sentIds });
    if (this.watchStartHandlers.length > 0) this.sendPing(this.watchStartHandlers);
    this.watchStartHandlers = [];
  }

  private sendPing(pongHandlers: (() => void)[]): void {
    this.pongHandlers.push(pongHandlers);
    this.sendMessage({ type: 'ping' });
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }
}
