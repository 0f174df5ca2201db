import { ownVideo, videoFields } from '@eightcount/contract/schemas/videos';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

/** What a creator enters about a video. The form holds the whole session, so that it can name it. */
export const videoDetails = videoFields
  .omit({ sessionId: true })
  .extend({ linkedSession: ownVideo.shape.linkedSession });

export type VideoDetails = z.output<typeof videoDetails>;
export type VideoDetailsControl = Control<VideoDetails, unknown, VideoDetails>;
