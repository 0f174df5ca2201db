import type { Breakdowns, Counts } from '@eightcount/contract/schemas/training';
import type { Video } from '@eightcount/contract/schemas/videos';
import { useState } from 'react';
import type { Data } from '../../hooks/serverData';
import { useBreakdowns } from '../../hooks/training';

export interface Tools {
  breakdowns: Data<Breakdowns>;
  /** The dancer's own, or else the teacher's. */
  savedCounts: Counts | null;
  /** Those on screen: the draft while there is one, and otherwise the saved ones if they are switched on. */
  shownCounts: Counts | null;
  setShowsCounts(showsCounts: boolean): void;
  /** Not null while the counts are being set. */
  draftCounts: Partial<Counts> | null;
  setDraftCounts(draft: Partial<Counts> | null): void;
  showsSelf: boolean;
  setShowsSelf(showsSelf: boolean): void;
}

function completed({ bpm, firstOneSec }: Partial<Counts>): Counts | null {
  return bpm === undefined || firstOneSec === undefined ? null : { bpm, firstOneSec };
}

/** What the Tools button adds to the basic player. */
export function useTools(video: Video): Tools {
  const breakdowns = useBreakdowns(video);
  const [showsCounts, setShowsCounts] = useState(false);
  const [draftCounts, setDraftCounts] = useState<Partial<Counts> | null>(null);
  const [showsSelf, setShowsSelf] = useState(false);

  const savedCounts = breakdowns.data?.own.counts ?? breakdowns.data?.teacher?.counts ?? null;
  const switchedOnCounts = showsCounts ? savedCounts : null;
  const shownCounts = draftCounts ? completed(draftCounts) : switchedOnCounts;
  return { breakdowns, savedCounts, shownCounts, setShowsCounts, draftCounts, setDraftCounts, showsSelf, setShowsSelf };
}
