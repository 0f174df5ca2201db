import type { AttendeeMessage, Roster, RosterEntry, SentMessage, WalkIn } from '@eightcount/contract/schemas/door';
import { useQueryClient } from '@tanstack/react-query';
import { doorService } from '../services/door';
import { useWatchedSession } from './live';
import { keyOf, useChange, useData, type Change, type Data } from './serverData';

// No event tells when the door opens or shuts.
const DOOR_CHECK_MS = 60_000;

/** Follows every booking, cancellation and check-in, on whichever phone it happens. */
export function useRoster(sessionId: string): Data<Roster> {
  const roster = useData(doorService.roster, { params: { id: sessionId } }, { refreshEveryMs: DOOR_CHECK_MS });
  useWatchedSession(sessionId, () => void roster.refetch());
  return roster;
}

/** Checks a ticket in, or takes its check-in back. */
export function useToggleCheckIn(): Change<RosterEntry, RosterEntry> {
  const client = useQueryClient();

  // The tick shows with the reply, and doesn't wait for the whole roster to reload.
  function show(changed: RosterEntry): void {
    client.setQueryData<Roster>(
      keyOf(doorService.roster, { params: { id: changed.sessionId } }),
      (roster) => roster && { ...roster, items: roster.items.map((each) => (each.id === changed.id ? changed : each)) },
    );
  }

  return useChange(
    ({ id: bookingId, sessionId: id, status }) =>
      status === 'attended'
        ? doorService.undoCheckIn({ params: { id, bookingId } })
        : doorService.checkIn({ params: { id }, body: { bookingId } }),
    { onSuccess: show },
  );
}

export interface Scan {
  sessionId: string;
  qrToken: string;
}

export function useScanTicket(): Change<Scan, RosterEntry> {
  return useChange(({ sessionId, qrToken }) => doorService.checkIn({ params: { id: sessionId }, body: { qrToken } }), {
    showsOwnFailure: true,
  });
}

export function useAddWalkIn(sessionId: string): Change<WalkIn, RosterEntry> {
  return useChange((body) => doorService.addWalkIn({ params: { id: sessionId }, body }), { showsOwnFailure: true });
}

export function useMessageAttendees(sessionId: string): Change<AttendeeMessage, SentMessage> {
  return useChange((body) => doorService.message({ params: { id: sessionId }, body }), { showsOwnFailure: true });
}
