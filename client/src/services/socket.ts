import type { ClientListeners, ServerListeners } from '@eightcount/contract/schemas/live';
import { io, type Socket } from 'socket.io-client';
import { authorizationHeader, http } from './api';

export type LiveSocket = Socket<ServerListeners, ClientListeners>;

/** Once connected, it reconnects by itself with a growing delay. */
export function createSocket(): LiveSocket {
  return io(http.defaults.baseURL, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    extraHeaders: authorizationHeader(),
    auth: authorizationHeader(),
    reconnectionDelayMax: 30_000,
  });
}
