import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {onTestFinished} from 'vitest';

const DEFAULT_PORT = 5432;

/** A TCP proxy in front of PostgreSQL, which fails as a restart or a broken network would. */
export class DatabaseProxy {
  private readonly server = createServer(client => this.forward(client));
  private readonly clients = new Set<Socket>();
  private isDown = false;
  private dropMarker: string | null = null;
  private interruptMarker: string | null = null;

  constructor(private readonly targetUrl: URL) {}

  /** Returns the database URL that goes through the proxy. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => {
      this.startOutage();
      this.server.close();
    });
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  /** Closes every connection, and each new one until `endOutage`. */
  startOutage(): void {
    this.isDown = true;
    this.clients.forEach(client => client.destroy());
  }

  endOutage(): void {
    this.isDown = false;
  }

  /** The next transaction that sends `statementText` commits, and its connection closes in place of the reply. */
  dropCommitReply(statementText: string): void {
    this.dropMarker = statementText;
  }

  /** The next connection that sends `statementText` closes, and the statement does not run. */
  interruptStatement(statementText: string): void {
    this.interruptMarker = statementText;
  }

  private forward(client: Socket): void {
    if (this.isDown) {
      client.destroy();
      return;
    }
    const {hostname, port} = this.targetUrl;
    const upstream = connect(Number(port) || DEFAULT_PORT, hostname);
    this.clients.add(client);
    for (const socket of [client, upstream]) {
      socket.setNoDelay();
      // 'close' follows every error.
      socket.on('error', () => undefined);
      socket.on('close', () => {
        this.clients.delete(client);
        client.destroy();
        upstream.destroy();
      });
    }
    let isMarked = false;
    client.on('data', (chunk: Buffer) => {
      if (this.interruptMarker && chunk.includes(this.interruptMarker)) {
        this.interruptMarker = null;
        client.destroy();
        return;
      }
      if (this.dropMarker !== null && chunk.includes(this.dropMarker)) {
        this.dropMarker = null;
        isMarked = true;
      }
      upstream.write(chunk);
    });
    upstream.on('data', (chunk: Buffer) => {
      if (isMarked && chunk.includes('COMMIT')) {
        client.destroy();
      } else {
        client.write(chunk);
      }
    });
  }
}
