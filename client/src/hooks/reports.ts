import type { DateRange, ExportKind, ExportQuery, Insights, VideoFigures } from '@eightcount/contract/schemas/reports';
import { usePorts } from '../providers/ports';
import { fetchBytes } from '../services/api';
import { reportService } from '../services/reports';
import { useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

export function useInsights(studioId: string, range: DateRange): Data<Insights> {
  return useData(reportService.insights, { params: { id: studioId }, query: range });
}

/** A studio's videos or, without one, the user's own. */
export function useVideoInsights(studioId?: string): PagedData<VideoFigures> {
  const ofStudio = usePagedData(reportService.studioVideos, studioId ? { params: { id: studioId }, query: {} } : null);
  const own = usePagedData(reportService.ownVideos, studioId ? null : { query: {} });
  return studioId ? ofStudio : own;
}

/** Fetches a CSV file and opens the phone's share sheet with it. */
export function useShareExport(studioId: string): Change<ExportQuery & { kind: ExportKind; fileName: string }> {
  const { documents } = usePorts();
  return useChange(
    async ({ kind, fileName, ...query }) => {
      const bytes = await fetchBytes(reportService.exportCsv.route, { params: { id: studioId, kind }, query });
      await documents.shareFile({ name: fileName, mimeType: 'text/csv', bytes });
    },
    { showsOwnFailure: true },
  );
}
