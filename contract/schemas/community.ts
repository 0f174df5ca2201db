import { z } from 'zod';
import { id, instant, text } from './common';
import { videoSecond } from './training';
import { person } from './users';

export const MAX_COMMENT_LENGTH = 500;

export const newComment = z.object({
  /** Chosen by the phone, so that a retry after a lost reply posts once. */
  id: id.optional(),
  text: text(MAX_COMMENT_LENGTH).min(1),
  atSec: videoSecond.nullish(),
  /** A comment or a reply. Either way the new one joins that thread. */
  replyToId: id.nullish(),
});
export type NewComment = z.output<typeof newComment>;

export const comment = z.object({
  id,
  videoId: id,
  parentId: id.nullable(),
  author: person,
  text: z.string(),
  atSec: z.number().nullable(),
  isByCreator: z.boolean(),
  canRemove: z.boolean(),
  replyCount: z.int(),
  hasCreatorReply: z.boolean(),
  createdAt: instant,
});
export type Comment = z.output<typeof comment>;

const contentKind = z.enum(['video', 'comment', 'profile']);
export type ContentKind = z.output<typeof contentKind>;

export const reportReason = z.enum([
  'not_dance',
  'spam',
  'harassment',
  'sexual',
  'violence',
  'stolen',
  'impersonation',
  'other',
]);
export type ReportReason = z.output<typeof reportReason>;

export const REASONS_FOR: Record<ContentKind, ReportReason[]> = {
  video: ['not_dance', 'stolen', 'spam', 'harassment', 'sexual', 'violence', 'other'],
  comment: ['spam', 'harassment', 'sexual', 'violence', 'other'],
  profile: ['impersonation', 'spam', 'harassment', 'sexual', 'violence', 'other'],
};

export const newReport = z
  .object({ kind: contentKind, targetId: id, reason: reportReason, note: text(500).default('') })
  .refine(({ kind, reason }) => REASONS_FOR[kind].includes(reason), { path: ['reason'] });
export type NewReport = z.output<typeof newReport>;

/** A video, comment or profile, in the one shape that a moderator sees. */
const reportedContent = z.object({
  /** Whoever answers for it: the creator, the writer, or the studio's owner. */
  author: person,
  isPostingStopped: z.boolean(),
  /** A profile's name. */
  name: z.string().nullable(),
  /** A caption, a comment or a bio. */
  text: z.string(),
  pictureUrl: z.string().nullable(),
  playbackUrl: z.string().nullable(),
});
export type ReportedContent = z.output<typeof reportedContent>;

/** The open reports on one piece of content. `id` is that content's. */
export const reviewCase = z.object({
  id,
  kind: contentKind,
  /** Null once its author has removed it. */
  content: reportedContent.nullable(),
  /** The most frequent first. */
  reasons: z.array(z.object({ reason: reportReason, count: z.int() })),
  notes: z.array(z.string()),
  firstReportedAt: instant,
});
export type ReviewCase = z.output<typeof reviewCase>;

export const verdict = z
  .object({
    reason: reportReason,
    /** Of a profile, its picture and bio. */
    removesContent: z.boolean(),
    /** The name of the profile, or of the content's author. */
    removesName: z.boolean().optional(),
    stopsPosting: z.boolean(),
  })
  .refine((each) => each.removesContent || each.removesName || each.stopsPosting, { path: ['removesContent'] });
export type Verdict = z.output<typeof verdict>;
