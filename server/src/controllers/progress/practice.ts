import type { NewPractice } from '@eightcount/contract/schemas/progress';
import { isWithinInterval, subYears } from 'date-fns';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { insertEntryOnce } from '../../queries/progress/entries';
import { isKnownVideo } from '../../queries/progress/videos';

/** Offline practice keeps its own time, unless the phone's clock was plainly wrong. */
function believableTime(claimed: string | undefined, now: Date): Date {
  return claimed && isWithinInterval(claimed, { start: subYears(now, 1), end: now }) ? new Date(claimed) : now;
}

/** A video that was removed while the phone was offline still counts: the dancer did practise. */
export async function recordPractice(
  { db, clock }: Context,
  userId: string,
  { at, ...practice }: NewPractice,
): Promise<void> {
  if (!(await isKnownVideo(db, practice.videoId))) throw new Refusal('not_found');
  await insertEntryOnce(db, { ...practice, userId, type: 'practice', at: believableTime(at, clock.now()) });
}
