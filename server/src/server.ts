import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {StartupError} from './configuration.js';
import type {Dependencies} from './dependencies.js';
import {type Realtime, startRealtime} from './realtime/service.js';

// Longer than the 60 seconds for which proxies commonly reuse a connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_INTERVAL_MS = 100;

export interface RunningServer {
  port: number;
  realtime: Realtime;
  /** Refuses new connections, finishes the requests in progress and closes the sockets. */
  stop(): Promise<void>;
}

async function drainRequests(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  // `close` ends only the connections that are idle at that moment.
  const interval = setInterval(
    () => httpServer.closeIdleConnections(),
    DRAIN_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(interval);
  clearTimeout(timeout);
}

/** Serves `app` and the WebSocket. Without `host`, it listens on every interface. */
export async function startServer(
  dependencies: Dependencies,
  app: RequestListener,
  port: number,
  host?: string,
): Promise<RunningServer> {
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    app,
  );
  const realtime = await startRealtime(dependencies, httpServer);
  try {
    await once(httpServer.listen({port, host, backlog: 4096}), 'listening');
  } catch (cause) {
    await realtime.stop();
    throw new StartupError(`Cannot listen on PORT ${port}: ${String(cause)}`);
  }
  return {
    port: (httpServer.address() as AddressInfo).port,
    realtime,
    async stop() {
      await Promise.all([drainRequests(httpServer), realtime.stop()]);
    },
  };
}
