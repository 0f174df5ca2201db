import type { Server as HttpServer } from 'node:http';
import { id } from '@eightcount/contract/schemas/common';
import type { Socket } from 'socket.io';
import type { SocketServer } from '../adapters/socketLive';
import { identifyCaller, type Caller } from '../controllers/auth/tokens';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { spotsAnnouncer } from './liveSpots';

const MAX_ROOMS_A_SOCKET = 100;

export function serveSockets(context: Context, sockets: SocketServer, httpServer: HttpServer): void {
  const { io } = sockets;
  io.attach(httpServer);

  // Browsers drop headers on websockets, so the same value may come in the handshake's payload.
  async function identify({ handshake }: Socket): Promise<Caller> {
    return identifyCaller(context, handshake.headers.authorization ?? String(handshake.auth.authorization));
  }

  io.use((socket, next) => {
    identify(socket).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    );
  });

  io.on('connection', (socket) => {
    void socket.join([`user:${socket.data.userId}`, `token:${socket.data.tokenId}`]);
    // A sign-out during the handshake found the token's room still empty. After an outage, the phone just reconnects.
    identify(socket).catch(() => socket.conn.close());

    socket.on('session:watch', (sessionId) => {
      if (id.safeParse(sessionId).success && socket.rooms.size < MAX_ROOMS_A_SOCKET) {
        void socket.join(`session:${sessionId}`);
      }
    });
    socket.on('session:unwatch', (sessionId) => {
      if (id.safeParse(sessionId).success) void socket.leave(`session:${sessionId}`);
    });
  });

  const announceSpots = spotsAnnouncer(context, io);
  sockets.onNews(({ sessionIds, userEvents }) => {
    for (const { userId, name, payload } of userEvents) io.local.to(`user:${userId}`).emit(name, payload as never);
    announceSpots(sessionIds);
  });
}
