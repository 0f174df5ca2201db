import type { ClientListeners, ServerListeners, UserEvents } from '@eightcount/contract/schemas/live';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { Live } from '../ports/live';

/** What changed lately. Each process passes it on to its own sockets. */
export interface News {
  sessionIds: string[];
  userEvents: { userId: string; name: keyof UserEvents; payload: UserEvents[keyof UserEvents] }[];
}

export interface SocketServer extends Live {
  io: Server<ClientListeners, ServerListeners, { news: (news: News) => void }, { userId: string; tokenId: string }>;
  onNews(listener: (news: News) => void): void;
  close(): Promise<void>;
}

const GATHER_MS = 100;

/** The adapter never gives a cut connection back, and after a few outages the pool would be empty. */
function releasingCutConnections(pool: pg.Pool): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}

/** News is gathered for a moment, so that a rush costs a few NOTIFYs a second and not two a booking. */
export function createSocketServer(pool: pg.Pool, log: Logger): SocketServer {
  const io: SocketServer['io'] = new Server({ serveClient: false, maxHttpBufferSize: 10_000 });
  io.adapter(
    createAdapter(releasingCutConnections(pool), { errorHandler: (err) => log.warn({ err }, 'socket relay failed') }),
  );

  const listeners: ((news: News) => void)[] = [];
  let gathered: News = { sessionIds: [], userEvents: [] };
  let timer: NodeJS.Timeout | undefined;

  function publish(): void {
    const news = { ...gathered, sessionIds: [...new Set(gathered.sessionIds)] };
    gathered = { sessionIds: [], userEvents: [] };
    clearTimeout(timer);
    timer = undefined;
    io.serverSideEmit('news', news);
    for (const listener of listeners) listener(news);
  }

  return {
    io,
    toUser(userId, name, payload) {
      gathered.userEvents.push({ userId, name, payload });
      timer ??= setTimeout(publish, GATHER_MS);
    },
    sessionChanged(sessionId) {
      gathered.sessionIds.push(sessionId);
      timer ??= setTimeout(publish, GATHER_MS);
    },
    disconnect(tokenIds) {
      // Socket.IO reads an empty list of rooms as everyone.
      if (tokenIds.length > 0) io.in(tokenIds.map((id) => `token:${id}`)).disconnectSockets(true);
    },
    onNews(listener) {
      listeners.push(listener);
      io.on('news', listener);
    },
    async close() {
      if (timer) publish();
      await io.of('/').adapter.close();
    },
  };
}
