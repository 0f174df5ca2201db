import type { NewSession } from '@eightcount/contract/schemas/sessions';

export type SessionParams = {
  /** `opensAt` is a day, or a day and time. */
  Schedule: { studioId: string; opensAt?: string };
  NewSession: { studioId: string; draft?: Partial<NewSession> };
  ManageSession: { sessionId: string };
  EditSession: { sessionId: string; part: 'details' | 'time' | 'teacher' };
  SeriesEnd: { sessionId: string };
  CancelSession: { sessionId: string };
  Closures: { studioId: string };
  NewClosure: { studioId: string };
};
