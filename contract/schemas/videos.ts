import { z } from 'zod';
import { id, instant, pageQuery, queryNumber, text } from './common';
import { session } from './sessions';
import { studioSummary } from './studios';
import { commaSeparatedStyleIds, styleId, styleIds } from './styles';
import { person } from './users';

export const MAX_CAPTION_LENGTH = 300;

const videoStatus = z.enum(['processing', 'ready', 'failed', 'removed']);
export type VideoStatus = z.output<typeof videoStatus>;

/** Each is an error code too, so the app has a sentence for it. */
const videoFailure = z.enum(['not_a_video', 'video_cut_short', 'video_too_long', 'video_too_short', 'encoding_failed']);
export type VideoFailure = z.output<typeof videoFailure>;

/** What a video's Book button leads to: its own session, or else the next one like it. */
const classOffer = z.object({ kind: z.enum(['linked', 'next']), session });

export const video = z.object({
  id,
  creatorId: id,
  studioId: id.nullable(),
  /** Null also when the linked session isn't public. */
  sessionId: id.nullable(),
  creator: person,
  /** Set when the video was posted in a studio's name. */
  studio: studioSummary.pick({ id: true, name: true, pictureUrl: true }).nullable(),
  caption: z.string(),
  styleIds: z.array(styleId),
  status: videoStatus,
  failureReason: videoFailure.nullable(),
  /** Rounded to whole seconds. This and the next five are null until the video is ready. */
  durationSec: z.int().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  sizeBytes: z.int().nullable(),
  playbackUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  /** Whether the viewer follows the video's studio or, without one, its creator. */
  isFollowing: z.boolean(),
  offer: classOffer.nullable(),
  createdAt: instant,
});
export type Video = z.output<typeof video>;

/** A video as its creator manages it, with its session whether or not that is public or over. */
export const ownVideo = video.extend({ linkedSession: session.nullable() });
export type OwnVideo = z.output<typeof ownVideo>;

export const videoFields = z.object({
  caption: text(MAX_CAPTION_LENGTH),
  styleIds: styleIds.min(1),
  sessionId: id.nullable(),
});

export const videoChanges = videoFields.partial();
export type VideoChanges = z.output<typeof videoChanges>;

const trimSec = queryNumber(z.number().min(0).max(86_400));

/** The form fields beside an upload's `file`. */
export const newVideo = z.object({
  caption: videoFields.shape.caption.default(''),
  styleIds: commaSeparatedStyleIds.pipe(videoFields.shape.styleIds),
  sessionId: id.optional(),
  studioId: id.optional(),
  trimStartSec: trimSec.default(0),
  trimEndSec: trimSec.optional(),
  uploadId: id.optional(),
});
export type NewVideo = z.output<typeof newVideo>;

const feedScope = z.enum(['all', 'following']);
export type FeedScope = z.output<typeof feedScope>;

export const feedQuery = pageQuery.extend({
  scope: feedScope.default('all'),
  /** Videos with any of these. None means every style. */
  styleIds: commaSeparatedStyleIds.optional(),
});
export type FeedQuery = z.output<typeof feedQuery>;

export const videosQuery = pageQuery
  .extend({ creatorId: id.optional(), studioId: id.optional(), sessionId: id.optional() })
  .refine(({ creatorId, studioId, sessionId }) => Boolean(creatorId ?? studioId ?? sessionId));
export type VideosQuery = z.output<typeof videosQuery>;

export const linkableSessionsQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  /** Without it, the sessions that the caller teaches. */
  studioId: id.optional(),
});
export type LinkableSessionsQuery = z.output<typeof linkableSessionsQuery>;
