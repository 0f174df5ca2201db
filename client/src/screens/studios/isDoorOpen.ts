import { whyScanningIsClosed } from '@eightcount/contract/rules/checkIn';
import type { Session } from '@eightcount/contract/schemas/sessions';

/** Whether the owner can scan a session's tickets now. */
export function isDoorOpen({ status, startsAt, durationMin }: Session, now: Date): boolean {
  return status === 'scheduled' && !whyScanningIsClosed({ startsAt: new Date(startsAt), durationMin }, 'owner', now);
}
