import { addLocalDays } from '@eightcount/contract/rules/localDates';
import type { Page } from '@eightcount/contract/schemas/common';
import type {
  Closure,
  DayRange,
  Impact,
  NewClosure,
  NewSession,
  Scope,
  SeriesEnd,
  Session,
  SessionCancellation,
  SessionEdit,
  TeachingQuery,
} from '@eightcount/contract/schemas/sessions';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { useQueryClient } from '@tanstack/react-query';
import { today } from '../core/wallClock';
import { sessionService } from '../services/sessions';
import { useAllPages } from './allPages';
import { useWatchedSession } from './live';
import { keyOf, useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

/** One session, with live spots. */
export function useSession(id: string): Data<Session> {
  useWatchedSession(id);
  return useData(sessionService.get, { params: { id } });
}

export function useSchedule(id: string, days: DayRange): PagedData<Session> {
  return useAllPages(usePagedData(sessionService.schedule, { params: { id }, query: { ...days, limit: 100 } }));
}

/** The studio's first session within a year from today, if it has one. */
export function useNextSession({ id, utcOffsetMin }: Studio): Data<Page<Session>> {
  const firstDay = today(utcOffsetMin);
  const query = { firstDay, lastDay: addLocalDays(firstDay, 365), limit: 1 };
  return useData(sessionService.schedule, { params: { id }, query });
}

export function useTeachingSchedule(when: TeachingQuery['when']): PagedData<Session> {
  return usePagedData(sessionService.teaching, { query: { when } }, { keepOffline: when === 'upcoming' });
}

export function useScheduleSession(id: string): Change<NewSession, Page<Session>> {
  return useChange((body) => sessionService.create({ params: { id }, body }), { showsOwnFailure: true });
}

function useKeepSession(): (session: Session) => void {
  const client = useQueryClient();
  return (session) => client.setQueryData(keyOf(sessionService.get, { params: { id: session.id } }), session);
}

export function useEditSession(id: string): Change<SessionEdit, Session> {
  return useChange((body) => sessionService.update({ params: { id }, body }), {
    showsOwnFailure: true,
    onSuccess: useKeepSession(),
  });
}

export function useCancellationImpact(id: string, scope?: Scope): Data<Impact> {
  const impact = useData(sessionService.cancellationImpact, { params: { id }, query: { scope } });
  useWatchedSession(id, () => void impact.refetch());
  return impact;
}

export function useCancelSession(id: string): Change<SessionCancellation, Session> {
  return useChange((body) => sessionService.cancel({ params: { id }, body }), {
    showsOwnFailure: true,
    onSuccess: useKeepSession(),
  });
}

export function useSeriesEnd(id: string): Data<SeriesEnd> {
  return useData(sessionService.seriesEnd, { params: { id } });
}

export function useSetSeriesEnd(id: string): Change<SeriesEnd, SeriesEnd> {
  return useChange((body) => sessionService.setSeriesEnd({ params: { id }, body }), { showsOwnFailure: true });
}

export function useClosures(id: string): Data<Page<Closure>> {
  return useData(sessionService.closures, { params: { id } });
}

export function useClosureImpact(id: string, days: DayRange | null): Data<Impact> {
  return useData(sessionService.closureImpact, days && { params: { id }, query: days });
}

export function useCloseForDays(id: string): Change<NewClosure, Closure> {
  return useChange((body) => sessionService.close({ params: { id }, body }), { showsOwnFailure: true });
}

export function useLiftClosure(id: string): Change<string> {
  return useChange((closureId) => sessionService.reopen({ params: { id, closureId } }));
}
