import type { Breakdowns, Counts, NewSection, VideoSection } from '@eightcount/contract/schemas/training';
import type { Video } from '@eightcount/contract/schemas/videos';
import { trainingService } from '../services/training';
import { useChange, useData, type Change, type Data } from './serverData';

export function useBreakdowns({ id, isSaved }: Video): Data<Breakdowns> {
  return useData(trainingService.breakdowns, { params: { id } }, { keepOffline: isSaved });
}

export function useAddSection(videoId: string): Change<NewSection, VideoSection> {
  return useChange((body) => trainingService.addSection({ params: { id: videoId }, body }), { showsOwnFailure: true });
}

export function useRenameSection(): Change<{ id: string; label: string }, VideoSection> {
  return useChange(({ id, label }) => trainingService.renameSection({ params: { id }, body: { label } }), {
    showsOwnFailure: true,
  });
}

export function useRemoveSection(): Change<string> {
  return useChange((id) => trainingService.removeSection({ params: { id } }));
}

/** Null forgets the counts. */
export function useSetCounts(videoId: string): Change<Counts | null> {
  const params = { id: videoId };
  return useChange((body) =>
    body ? trainingService.setCounts({ params, body }) : trainingService.removeCounts({ params }),
  );
}

export function useSetPublished(videoId: string): Change<boolean> {
  const params = { id: videoId };
  return useChange((isPublished) =>
    isPublished ? trainingService.publish({ params }) : trainingService.unpublish({ params }),
  );
}
