import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { keyedHash } from '../../core/secrets';
import { addHit, deleteEndedWindows } from '../../queries/system/rateWindows';

export interface RateLimit {
  name: string;
  maxHits: number;
  windowSec: number;
}

/** Counts in PostgreSQL, so that a limit holds across processes. `who` is a user's id or an IP address. */
export async function enforceRateLimit(context: Context, limit: RateLimit, who: string): Promise<void> {
  const windowMs = limit.windowSec * 1000;
  const endsAt = new Date((Math.floor(context.clock.now().getTime() / windowMs) + 1) * windowMs);
  const hits = await addHit(context.db, keyedHash(context.settings.APP_SECRET, limit.name, who), endsAt);
  if (hits > limit.maxHits) throw new Refusal('too_many_requests');
}

export async function forgetOldHits({ db, clock }: Context): Promise<void> {
  await deleteEndedWindows(db, clock.now());
}
