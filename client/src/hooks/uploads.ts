import { MAX_VIDEO_BYTES } from '@eightcount/contract/rules/videos';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { Failure } from '../core/failure';
import { showFailure } from '../core/toast';
import { MIN_TRIM_SEC } from '../core/trim';
import type { Files } from '../ports/files';
import type { PickedVideo } from '../ports/library';
import { usePorts } from '../providers/ports';
import { uploadWithRetries } from '../services/uploads';
import { dropDraft, keepDraft, setTransfer, type Draft } from '../stores/uploads';
import { markFeedOutdated } from './feed';
import { refreshData, type Change } from './serverData';

/** Opens the phone's library, and fails for a file that can't be posted. A long one can still be trimmed. */
export function usePickVideo(): Change<void, PickedVideo | null> {
  const { library } = usePorts();

  return useMutation({
    async mutationFn() {
      const file = await library.pickVideo();
      if (!file) return null;
      if (file.sizeBytes > MAX_VIDEO_BYTES) throw new Failure('video_too_large');
      if (file.durationSec === 0) throw new Failure('not_a_video');
      if (file.durationSec < MIN_TRIM_SEC) throw new Failure('video_too_short');
      return file;
    },
  });
}

/** A still from a picked video, once the phone has made it. */
export function useFrame(uri: string, seconds: number): string | null {
  const { library } = usePorts();
  const { data } = useQuery({
    queryKey: ['frame', uri, seconds],
    queryFn: () => library.frameAt(uri, seconds),
    staleTime: 'static',
  });
  return data ?? null;
}

/** A picked video is a copy in the phone's cache, which the system clears when it needs room. */
export function useHasFile(draft: Draft | undefined): boolean {
  const { files } = usePorts();
  return draft !== undefined && files.exists(draft.file.uri);
}

async function sendDraft(files: Files, client: QueryClient, draft: Draft): Promise<void> {
  keepDraft(draft);
  try {
    if (!files.exists(draft.file.uri)) throw new Failure('file_gone');
    if (!(await uploadWithRetries(files, draft))) return;
    markFeedOutdated(client, 'all');
    // The draft goes only once the list shows the video in its place.
    await refreshData(client);
    dropDraft(draft.id);
  } catch (error) {
    setTransfer(draft.id, { state: 'failed', error });
    showFailure(error);
  }
}

/** The upload goes on whichever screen is open. My Videos shows how it stands. */
export function useSendDraft(): (draft: Draft) => void {
  const { files } = usePorts();
  const client = useQueryClient();
  return (draft) => void sendDraft(files, client, draft);
}
