import { randomUUID } from 'node:crypto';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { insertVideo, updateVideo } from '../../src/queries/videos/videos';
import { server } from '../support/server';

let lastMs = 0;

/** A ready video without files, for tests of lists that needn't wait for ffmpeg. Each is newer than the last. */
export async function aListedVideo(creator: { id: string }, fields = {}) {
  lastMs = Math.max(Date.now(), lastMs + 1);
  const id = randomUUID();
  const defaults = {
    caption: '',
    durationSec: 2,
    styleIds: ['house'],
    status: 'processing',
    createdAt: new Date(lastMs),
  };
  await insertVideo(server.context.db, { id, creatorId: creator.id, ...defaults, ...fields });
  await updateVideo(server.context.db, id, { status: 'ready' });
  return { id };
}

export const videoAs = (viewer, { id }) => viewer.call(videoRoutes.get, { params: { id } });

export async function captionsIn(route, viewer, query = {}) {
  const { items } = await viewer.call(route, { query });
  return items.map((video) => video.caption);
}

export const feedOf = (viewer, query = {}) => captionsIn(videoRoutes.feed, viewer, query);
