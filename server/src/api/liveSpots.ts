import { setTimeout as sleep } from 'node:timers/promises';
import type { SocketServer } from '../adapters/socketLive';
import { countSpotsLeft } from '../controllers/sessions/read';
import type { Context } from '../core/context';

// In a rush, writing every count to every watcher would cost more than the bookings do.
const PAUSE_MS = 500;

/** Tells watchers the spots of changed sessions. Rounds run one after another, so no count overtakes a newer one. */
export function spotsAnnouncer(context: Context, io: SocketServer['io']): (sessionIds: string[]) => void {
  const changed = new Set<string>();
  let isSending = false;

  async function sendRound(): Promise<void> {
    const sessionIds = [...changed];
    changed.clear();
    for (const spots of await countSpotsLeft(context, sessionIds)) {
      io.local.to(`session:${spots.sessionId}`).emit('session:spots', spots);
    }
  }

  async function sendUntilQuiet(): Promise<void> {
    isSending = true;
    while (changed.size > 0) {
      await sendRound().catch((err) => context.log.warn({ err }, 'spots not sent'));
      await sleep(PAUSE_MS, undefined, { ref: false });
    }
    isSending = false;
  }

  return (sessionIds) => {
    for (const id of sessionIds) if (io.of('/').adapter.rooms.has(`session:${id}`)) changed.add(id);
    if (!isSending) void sendUntilQuiet();
  };
}
