import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {ErrorCode, Notice} from '@/api/generated/api';

import {buildNotice} from './fixtures';

export type Outcome =
  | 'success'
  | 'lostRequest'
  | 'lostResponse'
  | {status: number; code: ErrorCode; retryAfterSeconds?: number};

interface Write {
  idempotencyKey: string;
  token: string;
}

interface HeldRequest {
  config: InternalAxiosRequestConfig;
  resolve: (response: AxiosResponse) => void;
  reject: (error: AxiosError) => void;
}

const readWrite = ({headers}: InternalAxiosRequestConfig): Write => ({
  idempotencyKey: String(headers['Idempotency-Key']),
  token: String(headers.Authorization).replace('Bearer ', ''),
});

/** An axios adapter that holds each request until the test decides its outcome. */
export class FakeActionServer {
  readonly heldRequests: HeldRequest[] = [];
  /** Every write request that the app started, replays included. */
  readonly attempts: Write[] = [];
  /** The writes that took effect: one for each token and idempotency key. */
  readonly appliedWrites: Write[] = [];
  /** What a duplicate check finds, by title. A published notice joins it. */
  readonly noticesByTitle = new Map<string, Notice>();

  readonly adapter = (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> =>
    new Promise((resolve, reject) => {
      if (config.method !== 'get') {
        this.attempts.push(readWrite(config));
      }
      this.heldRequests.push({config, resolve, reject});
    });

  /** Settles the oldest held request, if there is one. */
  answerRequest(outcome: Outcome): void {
    const request = this.heldRequests.shift();
    if (request === undefined) {
      return;
    }
    const {config, resolve, reject} = request;
    const response = {config, headers: {}, statusText: ''};
    if (typeof outcome === 'object') {
      const {status, ...data} = outcome;
      const refusal = {...response, status, data};
      reject(new AxiosError(data.code, undefined, config, null, refusal));
      return;
    }
    const data = outcome === 'lostRequest' ? null : this.handleRequest(config);
    if (outcome === 'success') {
      resolve({...response, status: 200, data});
    } else {
      reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    }
  }

  private handleRequest(config: InternalAxiosRequestConfig): object {
    if (config.method === 'get') {
      const {title} = config.params as {title: string};
      const notice = this.noticesByTitle.get(title);
      return {items: notice ? [notice] : [], nextCursor: null};
    }
    const write = readWrite(config);
    const isReplay = this.appliedWrites.some(
      ({idempotencyKey, token}) =>
        idempotencyKey === write.idempotencyKey && token === write.token,
    );
    if (!isReplay) {
      this.appliedWrites.push(write);
    }
    if (config.url === '/notices') {
      const title = readFormField(config.data, 'title');
      this.noticesByTitle.set(title, buildNotice({title}));
    }
    return {};
  }
}

export function readFormField(body: unknown, name: string): string {
  const [value = ''] = (body as {getAll(key: string): string[]}).getAll(name);
  return value;
}
