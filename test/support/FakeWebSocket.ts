import {createEmitter} from './createEmitter';

type SocketEventType = 'open' | 'message' | 'close' | 'error';

interface SocketEvent {
  type: SocketEventType;
  data?: string;
  code?: number;
}

type SocketListener = (event: SocketEvent) => void;

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;
const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;

/** A client socket whose server side is the test. */
export class FakeWebSocket {
  readonly OPEN = OPEN;
  readyState = CONNECTING;
  /** The messages that the app sent, parsed. */
  readonly sentMessages: unknown[] = [];
  onopen: SocketListener | null = null;
  onmessage: SocketListener | null = null;
  onclose: SocketListener | null = null;
  onerror: SocketListener | null = null;
  readonly url: string;
  private readonly events = createEmitter<SocketEvent>();

  constructor(url: string) {
    this.url = url;
  }

  addEventListener(type: SocketEventType, listener: SocketListener): void {
    this.events.subscribe(event => {
      if (event.type === type) {
        listener(event);
      }
    });
  }

  send(data: string): void {
    if (this.readyState === CONNECTING) {
      throw new Error('send() was called while readyState is CONNECTING');
    }
    this.sentMessages.push(JSON.parse(data));
  }

  close(code: number = NORMAL_CLOSURE): void {
    if (this.readyState !== CLOSED) {
      this.readyState = CLOSED;
      this.dispatchEvent({type: 'close', code});
    }
  }

  acceptConnection(): void {
    this.readyState = OPEN;
    this.dispatchEvent({type: 'open'});
  }

  receiveMessage(message: unknown): void {
    this.dispatchEvent({type: 'message', data: JSON.stringify(message)});
  }

  dropConnection(): void {
    if (this.readyState !== CLOSED) {
      this.dispatchEvent({type: 'error'});
      this.close(ABNORMAL_CLOSURE);
    }
  }

  private dispatchEvent(event: SocketEvent): void {
    this[`on${event.type}`]?.(event);
    this.events.emit(event);
  }
}
