import { create } from 'zustand';
import type { Trim } from '../core/trim';
import type { VideoDetails } from '../core/videoDetails';
import type { PickedVideo } from '../ports/library';
import { onSignOut } from './auth';
import { createKeptStore } from './kept';

export const MAX_RETRIES = 3;

/** A video that was posted, but that the server hasn't confirmed yet. */
export interface Draft {
  /** Goes with every try, so that the server makes one video of them. */
  id: string;
  file: PickedVideo;
  trim: Trim;
  studioId: string | null;
  details: VideoDetails;
}

export interface RunningTransfer {
  state: 'running';
  percent: number;
  retries: number;
  cancel(): void;
}

type Transfer = RunningTransfer | { state: 'failed'; error: unknown };

export const useDrafts = createKeptStore<{ drafts: Draft[] }>('video-drafts', 'account', { drafts: [] });

/** By the draft's id. A draft that was cancelled, or that is left from the app's last run, has none. */
export const useTransfers = create<Record<string, Transfer | undefined>>()(() => ({}));

onSignOut(() => {
  for (const transfer of Object.values(useTransfers.getState())) {
    if (transfer?.state === 'running') transfer.cancel();
  }
});

export function keepDraft(draft: Draft): void {
  useDrafts.setState(({ drafts }) => ({ drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)] }));
}

export function dropDraft(draftId: string): void {
  useDrafts.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
  setTransfer(draftId, undefined);
}

export function setTransfer(draftId: string, transfer: Transfer | undefined): void {
  useTransfers.setState({ [draftId]: transfer });
}
