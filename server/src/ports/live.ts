import type { UserEvents } from '@eightcount/contract/schemas/live';

/** Tells connected phones what changed. Call it after the commit. */
export interface Live {
  toUser<Name extends keyof UserEvents>(userId: string, name: Name, payload: UserEvents[Name]): void;
  sessionChanged(sessionId: string): void;
  disconnect(tokenIds: string[]): void;
}
