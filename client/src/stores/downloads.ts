import type { Video } from '@eightcount/contract/schemas/videos';
import { createKeptStore } from './kept';

/** The saved videos whose files are on this phone, the last saved first. */
export const useDownloads = createKeptStore<{ videos: Video[] }>('downloads', 'account', { videos: [] });

export const useDownloadSetting = createKeptStore('download-setting', 'phone', { isOn: true });
