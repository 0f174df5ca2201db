import type { Page } from '@eightcount/contract/schemas/common';
import type { Video } from '@eightcount/contract/schemas/videos';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { fittingUnderCap, MAX_DOWNLOADS } from '../core/downloadLimits';
import { usePorts } from '../providers/ports';
import { createDownloader, findDownload, removeFilesOfDroppedVideos } from '../services/downloads';
import { trainingService } from '../services/training';
import { videoService } from '../services/videos';
import { useDownloadSetting } from '../stores/downloads';
import { keepOffline, useData, type Data } from './serverData';

export function useLatestSavedVideos(): Data<Page<Video>> {
  return useData(videoService.saved, { query: { limit: MAX_DOWNLOADS } });
}

/** Keeps the files on the phone in step with the saved list. */
export function useSavedDownloads(): void {
  const { files } = usePorts();
  const client = useQueryClient();
  const downloader = useMemo(
    () => createDownloader(files, (id) => keepOffline(client, trainingService.breakdowns, { params: { id } })),
    [files, client],
  );
  const isOn = useDownloadSetting((state) => state.isOn);
  const { data, dataUpdatedAt } = useLatestSavedVideos();

  useEffect(() => removeFilesOfDroppedVideos(files), [files]);
  useEffect(() => downloader.stop, [downloader]);
  useEffect(() => {
    if (!isOn) downloader.keepOnly([]);
    else if (data) downloader.keepOnly(fittingUnderCap(data.items));
  }, [downloader, isOn, data, dataUpdatedAt]);
}

/** The video's files on this phone, if any. It is looked up once, so a download that ends doesn't restart a player. */
export function useDownload(videoId: string): ReturnType<typeof findDownload> {
  const { files } = usePorts();
  return useMemo(() => findDownload(files, videoId), [files, videoId]);
}
