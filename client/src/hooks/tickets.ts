import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Page } from '@eightcount/contract/schemas/common';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { compareAsc } from 'date-fns/compareAsc';
import { bookingService } from '../services/bookings';
import { useAllPages } from './allPages';
import { keyOf, useData, usePagedData, type Data, type PagedData } from './serverData';

const UPCOMING = { query: { when: 'upcoming', limit: 50 } } as const;

export function useUpcomingTickets(): PagedData<Booking> {
  return usePagedData(bookingService.list, UPCOMING, { keepOffline: true });
}

export function usePastTickets(): PagedData<Booking> {
  return usePagedData(bookingService.list, { query: { when: 'past' } }, { keepOffline: true });
}

/** Loads every page of upcoming tickets unasked, so that each opens at a door with no signal. */
export function useOfflineTickets(): void {
  useAllPages(useUpcomingTickets());
}

const isFresh = (reply: Data<unknown>): boolean => reply.isFetchedAfterMount && !reply.isError;

/** One booking. Until the server has answered, and when it can't, it is the copy on the phone. */
export function useTicket(id: string): Pick<Data<Booking>, 'data' | 'error' | 'refetch'> {
  const reply = useData(bookingService.get, { params: { id } });
  const lists = [useUpcomingTickets(), usePastTickets()];
  const kept = lists.flatMap((list) => list.data ?? []).find((booking) => booking.id === id);
  return { data: isFresh(reply) ? reply.data : (kept ?? reply.data), error: reply.error, refetch: reply.refetch };
}

/** The phone's copy of the user's booking of a session. It costs no request. */
export function useKeptBookingOf(sessionId: string | undefined): Booking | undefined {
  const tickets = usePagedData(bookingService.list, UPCOMING, { keepOffline: true, isKeptFresh: true });
  return tickets.data?.find((booking) => booking.sessionId === sessionId);
}

/** The user's active booking of a session, with the phone's copy as its fallback. */
export function useBookingOfSession(sessionId: string): Booking | null {
  const reply = useData(bookingService.ofSession, { params: { id: sessionId } });
  const kept = useKeptBookingOf(sessionId);
  return (isFresh(reply) ? reply.data?.booking : kept) ?? null;
}

/** Gives a function that stores a changed booking at once, since the signal may be gone before the list has reloaded. */
export function useKeepBooking(): (booking: Booking) => void {
  const client = useQueryClient();

  return (booking) => {
    function revise(page: Page<Booking>, index: number): Page<Booking> {
      const others = page.items.filter(({ id }) => id !== booking.id);
      const items = index === 0 && booking.status !== 'cancelled' ? [...others, booking] : others;
      return { ...page, items: items.sort((a, b) => compareAsc(a.session.startsAt, b.session.startsAt)) };
    }

    client.setQueryData(keyOf(bookingService.get, { params: { id: booking.id } }), booking);
    client.setQueriesData<InfiniteData<Page<Booking>>>(
      { queryKey: keyOf(bookingService.list, UPCOMING) },
      (list) => list && { ...list, pages: list.pages.map(revise) },
    );
  };
}
