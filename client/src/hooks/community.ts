import type { Comment, NewComment, NewReport, ReviewCase, Verdict } from '@eightcount/contract/schemas/community';
import type { Person } from '@eightcount/contract/schemas/users';
import { communityService } from '../services/community';
import { hide, unhide } from '../stores/hidden';
import { useChange, usePagedData, type Change, type PagedData } from './serverData';

export function useComments(videoId: string): PagedData<Comment> {
  return usePagedData(communityService.comments, { params: { id: videoId }, query: {} });
}

export function useReplies(commentId: string): PagedData<Comment> {
  return usePagedData(communityService.replies, { params: { id: commentId }, query: {} });
}

export function useAddComment(videoId: string): Change<NewComment, Comment> {
  return useChange((body) => communityService.addComment({ params: { id: videoId }, body }), { showsOwnFailure: true });
}

export function useRemoveComment(): Change<string> {
  return useChange((id) => communityService.removeComment({ params: { id } }));
}

export function useReport(): Change<NewReport> {
  return useChange((body: NewReport) => communityService.report({ body }), {
    showsOwnFailure: true,
    onSuccess: (_, { targetId }) => hide(targetId),
  });
}

export function useBlockedPeople(): PagedData<Person> {
  return usePagedData(communityService.blocks, { query: {} });
}

export function useBlock({ showsOwnFailure = false } = {}): Change<string> {
  return useChange((id: string) => communityService.block({ params: { id } }), {
    showsOwnFailure,
    onSuccess: (_, id) => hide(id),
  });
}

export function useUnblock(): Change<string> {
  return useChange((id: string) => communityService.unblock({ params: { id } }), { onSuccess: (_, id) => unhide(id) });
}

export function useReviewQueue(): PagedData<ReviewCase> {
  return usePagedData(communityService.reviewQueue, { query: {} });
}

/** Null dismisses the reports. */
export function useDecideCase(id: string): Change<Verdict | null> {
  const params = { id };
  return useChange((body) => (body ? communityService.uphold({ params, body }) : communityService.dismiss({ params })));
}

export function useStoppedAccounts(): PagedData<Person> {
  return usePagedData(communityService.stoppedAccounts, { query: {} });
}

export function useAllowPosting(): Change<string> {
  return useChange((id) => communityService.allowPosting({ params: { id } }));
}
