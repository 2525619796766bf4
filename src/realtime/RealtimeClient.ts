import type {Unsubscribe} from '@/adapters/types';
import type {ServerMessage, SubscribeMessage} from '@/api/generated/api';
import {replaceUnknownEnums} from '@/api/replaceUnknownEnums';
import {getBackoffMs} from '@/utils/getBackoffMs';

const BACKOFF_RANGE = {firstMs: 1_000, maxMs: 30_000};
const SUBSCRIBE_TIMEOUT_MS = 15_000;
/** Two missed heartbeats, which the server sends every 30 seconds. */
const HEARTBEAT_TIMEOUT_MS = 70_000;

type MessageListener = (message: ServerMessage) => void;

function parseMessage(data: unknown): ServerMessage | null {
  try {
    return replaceUnknownEnums(
      JSON.parse(String(data)),
    ) as ServerMessage | null;
  } catch {
    return null;
  }
}

/**
 * Keeps one socket subscribed between `start` and `stop`. On each new connection
 * its listeners receive a `resync` message, because events before it are lost.
 */
export class RealtimeClient {
  private readonly listeners = new Set<MessageListener>();
  private subscription: SubscribeMessage | null = null;
  private socket: WebSocket | null = null;
  private isOpen = false;
  private hasMissedEvents = true;
  private failureCount = 0;
  /** The liveness timeout while there is a socket, otherwise the backoff. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly createSocket: () => WebSocket) {}

  addListener(listener: MessageListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setSubscription(subscription: SubscribeMessage): void {
    this.subscription = subscription;
    this.sendSubscription();
  }

  start(): void {
    this.failureCount = 0;
    this.connect();
  }

  stop(): void {
    const {socket} = this;
    clearTimeout(this.timer);
    this.socket = null;
    this.isOpen = false;
    this.hasMissedEvents = true;
    if (socket !== null) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
  }

  private connect(): void {
    const socket = this.createSocket();
    this.socket = socket;
    socket.onopen = () => {
      this.isOpen = true;
      this.sendSubscription();
    };
    socket.onmessage = event => this.handleMessage(parseMessage(event.data));
    socket.onclose = () => this.scheduleReconnect();
    this.setTimer(() => this.scheduleReconnect(), SUBSCRIBE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.stop();
    this.setTimer(
      () => this.connect(),
      getBackoffMs(this.failureCount, BACKOFF_RANGE),
    );
    this.failureCount += 1;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendSubscription(): void {
    if (this.isOpen && this.subscription !== null) {
      this.socket?.send(JSON.stringify(this.subscription));
    }
  }

  private handleMessage(message: ServerMessage | null): void {
    if (message === null) {
      return;
    }
    this.setTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    this.emit(message);
    if (message.type === 'subscribed') {
      this.failureCount = 0;
      if (this.hasMissedEvents) {
        this.hasMissedEvents = false;
        this.emit({type: 'resync'});
      }
    }
  }

  private emit(message: ServerMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
