import type {SessionUser} from '../http/route.js';
import type {Connection} from './connection.js';

/** The open connections of this process, indexed by user. */
export class ConnectionRegistry {
  readonly connections = new Set<Connection>();
  private readonly connectionsByUser = new Map<string, Connection[]>();

  listByUser(userId: string): Connection[] {
    return this.connectionsByUser.get(userId) ?? [];
  }

  setUser(connection: Connection, user: SessionUser | null): void {
    if (connection.user) {
      const others = this.listByUser(connection.user.id).filter(
        other => other !== connection,
      );
      if (others.length > 0) {
        this.connectionsByUser.set(connection.user.id, others);
      } else {
        this.connectionsByUser.delete(connection.user.id);
      }
    }
    connection.user = user;
    if (user) {
      this.connectionsByUser.set(user.id, [
        ...this.listByUser(user.id),
        connection,
      ]);
    }
  }
}
