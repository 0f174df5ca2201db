import type { Session } from '@eightcount/contract/schemas/sessions';
import { sessionService } from '../services/sessions';
import { useWatchedSession } from './live';
import { useData, type Data } from './serverData';

/** One session, with live spots. */
export function useSession(id: string): Data<Session> {
  useWatchedSession(id);
  return useData(sessionService.get, { params: { id } });
}
