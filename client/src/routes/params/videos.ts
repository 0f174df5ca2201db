import type { OwnVideo } from '@eightcount/contract/schemas/videos';
import type { VideoDetails } from '../../core/videoDetails';
import type { Draft } from '../../stores/uploads';

export type VideoParams = {
  Saved: undefined;
  Downloads: undefined;
  MyVideos: undefined;
  /** Starts empty, from a `draft` that wasn't sent, or with the `details` of a video that failed. */
  Upload: { studioId?: string; draft?: Draft; details?: VideoDetails };
  EditVideo: { video: OwnVideo };
};
