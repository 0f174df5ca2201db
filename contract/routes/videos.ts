import type { Routes } from '../route';
import { MAX_VIDEO_BYTES } from '../rules/videos';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { session } from '../schemas/sessions';
import { feedQuery, linkableSessionsQuery, ownVideo, video, videoChanges, videosQuery } from '../schemas/videos';

export const videoRefusals = {
  upload_interrupted: 400,
  not_a_creator: 403,
  session_not_yours: 403,
  video_too_large: 413,
  not_a_video: 422,
  video_cut_short: 422,
  video_too_long: 422,
  video_too_short: 422,
  encoding_failed: 422,
} as const;

const oneVideo = { access: 'signedIn', params: idParams } as const;

export const videoRoutes = {
  upload: {
    method: 'POST',
    path: '/videos',
    summary:
      'Takes an MP4 or MOV as `file`, with `styleIds` (comma-separated) and optionally `caption`, `sessionId`, ' +
      '`studioId`, `trimStartSec`, `trimEndSec` and `uploadId`. A repeat with one `uploadId` gives the same video',
    access: 'signedIn',
    upload: { contentType: 'multipart/form-data', maxBytes: MAX_VIDEO_BYTES },
    reply: video,
  },
  feed: {
    method: 'GET',
    path: '/feed',
    summary: 'Ready videos, newest first',
    access: 'signedIn',
    query: feedQuery,
    reply: pageOf(video),
  },
  list: {
    method: 'GET',
    path: '/videos',
    summary: 'The ready videos of a creator, a studio or a session, newest first',
    access: 'signedIn',
    query: videosQuery,
    reply: pageOf(video),
  },
  get: {
    ...oneVideo,
    method: 'GET',
    path: '/videos/:id',
    summary: 'One video. Until it is ready, only its creator finds it',
    reply: video,
  },
  update: {
    ...oneVideo,
    method: 'PATCH',
    path: '/videos/:id',
    summary: "Edits or relinks one of the caller's videos",
    body: videoChanges,
    reply: video,
  },
  remove: { ...oneVideo, method: 'DELETE', path: '/videos/:id', summary: "Removes one of the caller's videos" },
  like: { ...oneVideo, method: 'PUT', path: '/videos/:id/like', summary: 'Likes a video' },
  unlike: { ...oneVideo, method: 'DELETE', path: '/videos/:id/like', summary: 'Takes a like back' },
  save: { ...oneVideo, method: 'PUT', path: '/videos/:id/save', summary: 'Saves a video' },
  unsave: { ...oneVideo, method: 'DELETE', path: '/videos/:id/save', summary: 'Takes a video off the saved list' },
  saved: {
    method: 'GET',
    path: '/me/saved-videos',
    summary: 'The videos that the caller saved, the last saved first',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(video),
  },
  own: {
    method: 'GET',
    path: '/me/videos',
    summary: "The caller's videos, whether processing, ready or failed",
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(ownVideo),
  },
  linkableSessions: {
    method: 'GET',
    path: '/me/linkable-sessions',
    summary: 'The sessions that the caller may link a video to, the nearest in time first',
    access: 'signedIn',
    query: linkableSessionsQuery,
    reply: pageOf(session),
  },
} as const satisfies Routes;
