import type { ServerEvents } from '@eightcount/contract/schemas/live';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { sessionService } from '../services/sessions';
import { createSocket, type LiveSocket } from '../services/socket';
import { useIsOnline } from '../stores/connection';
import { keyOf, refreshData } from './serverData';

const POLL_MS = 30_000;

export const SocketContext = createContext<LiveSocket | null>(null);

/** Keeps the signed-in user's data fresh: by the socket, and by polling while it is down. */
export function useLiveSocket(): LiveSocket {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const [socket] = useState(createSocket);

  useEffect(() => {
    if (!isOnline) return;
    const refresh = (): void => void refreshData(client);
    const events = ['booking:update', 'waitlist:hold', 'notification:new', 'disconnect'] as const;

    for (const event of events) socket.on(event, refresh);
    socket.io.on('reconnect', refresh);
    socket.connect();

    const poll = setInterval(() => {
      if (socket.connected) return;
      refresh();
      // The socket gives up by itself once the server has turned it away, as it does during an outage.
      if (!socket.active) socket.connect();
    }, POLL_MS);

    return () => {
      clearInterval(poll);
      for (const event of events) socket.off(event, refresh);
      socket.io.off('reconnect', refresh);
      socket.disconnect();
    };
  }, [client, isOnline, socket]);

  return socket;
}

const watchers = new Map<string, number>();

/** Screens that lie over each other may watch the same session, so the last to leave ends the watch. */
function watch(socket: LiveSocket, sessionId: string): () => void {
  const start = (): void => void socket.emit('session:watch', sessionId);
  watchers.set(sessionId, (watchers.get(sessionId) ?? 0) + 1);
  socket.on('connect', start);
  if (socket.connected) start();

  return () => {
    socket.off('connect', start);
    watchers.set(sessionId, (watchers.get(sessionId) ?? 1) - 1);
    if (watchers.get(sessionId) === 0 && socket.connected) socket.emit('session:unwatch', sessionId);
  };
}

/** Keeps a session's spots live while a screen shows it. `onChange` hears of any change to it or its bookings. */
export function useWatchedSession(sessionId: string, onChange?: () => void): void {
  const client = useQueryClient();
  const socket = useContext(SocketContext);

  const update = useEffectEvent(({ sessionId: changedId, ...news }: ServerEvents['session:spots']) => {
    if (changedId !== sessionId) return;
    const key = keyOf(sessionService.get, { params: { id: sessionId } });
    client.setQueryData<Session>(key, (session) => session && { ...session, ...news });
    onChange?.();
  });

  useEffect(() => {
    if (!socket) return;
    const listener: typeof update = (event) => update(event);
    const unwatch = watch(socket, sessionId);
    socket.on('session:spots', listener);
    return () => {
      socket.off('session:spots', listener);
      unwatch();
    };
  }, [socket, sessionId]);
}
