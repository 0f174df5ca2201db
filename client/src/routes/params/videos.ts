import type { OwnVideo } from '@eightcount/contract/schemas/videos';
import type { Draft } from '../../stores/uploads';

export type VideoParams = {
  Saved: undefined;
  Downloads: undefined;
  MyVideos: undefined;
  /** Starts empty, from a `draft` that wasn't sent, or from a `failed` video, which the new one replaces. */
  Upload: { studioId?: string; draft?: Draft; failed?: OwnVideo };
  EditVideo: { video: OwnVideo };
};
