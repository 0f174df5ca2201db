import type { Routes } from '../route';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { comment, newComment, newReport, reviewCase, verdict } from '../schemas/community';
import { person } from '../schemas/users';

export const communityRefusals = {
  posting_stopped: 403,
  comment_gone: 404,
  own_content: 422,
  already_reviewed: 409,
} as const;

export const communityRoutes = {
  comments: {
    method: 'GET',
    path: '/videos/:id/comments',
    summary: "A video's comments without their replies, newest first",
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    reply: pageOf(comment),
  },
  replies: {
    method: 'GET',
    path: '/comments/:id/replies',
    summary: 'The replies to a comment, oldest first',
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    reply: pageOf(comment),
  },
  addComment: {
    method: 'POST',
    path: '/videos/:id/comments',
    summary: 'Comments on a video, or replies to a comment',
    access: 'signedIn',
    params: idParams,
    body: newComment,
    reply: comment,
  },
  removeComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Deletes a comment with its replies. For its author and the video's creator",
    access: 'signedIn',
    params: idParams,
  },
  report: {
    method: 'POST',
    path: '/content-reports',
    summary: 'Reports a video, comment or profile, and hides it from the caller',
    access: 'signedIn',
    body: newReport,
  },
  blocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'The people whom the caller has blocked',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(person),
  },
  block: {
    method: 'PUT',
    path: '/blocks/:id',
    summary: 'Hides a person and the caller from each other',
    access: 'signedIn',
    params: idParams,
  },
  unblock: { method: 'DELETE', path: '/blocks/:id', summary: 'Lifts a block', access: 'signedIn', params: idParams },
  reviewQueue: {
    method: 'GET',
    path: '/moderation/cases',
    summary: 'Reported content that awaits a decision, longest waiting first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(reviewCase),
  },
  dismiss: {
    method: 'POST',
    path: '/moderation/cases/:id/dismiss',
    summary: 'Closes the reports on a piece of content, and leaves it up',
    access: 'moderator',
    params: idParams,
  },
  uphold: {
    method: 'POST',
    path: '/moderation/cases/:id/uphold',
    summary: 'Removes reported content or a name, or stops its author from posting, and tells them why',
    access: 'moderator',
    params: idParams,
    body: verdict,
  },
  stoppedAccounts: {
    method: 'GET',
    path: '/moderation/stopped-accounts',
    summary: 'The accounts that may not post',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(person),
  },
  allowPosting: {
    method: 'DELETE',
    path: '/moderation/stopped-accounts/:id',
    summary: 'Lets an account post again',
    access: 'moderator',
    params: idParams,
  },
} as const satisfies Routes;
