import { communityRoutes } from '@eightcount/contract/routes/community';
import type { ContentKind, NewComment, NewReport } from '@eightcount/contract/schemas/community';
import { TEST_LOGINS } from '../../logins';
import { aPerson, type TestPerson } from './people';

export const aModerator = () => aPerson({ email: TEST_LOGINS.moderator, displayName: 'Mo Derator' });

export function aComment(author: TestPerson, video: { id: string }, fields: Partial<NewComment> = {}) {
  return author.call(communityRoutes.addComment, {
    params: { id: video.id },
    body: { text: 'Which foot leads?', ...fields },
  });
}

export async function commentsSeenBy(viewer: TestPerson, video: { id: string }) {
  return (await viewer.call(communityRoutes.comments, { params: { id: video.id }, query: {} })).items;
}

export function report(
  reporter: TestPerson,
  kind: ContentKind,
  target: { id: string },
  fields: Partial<NewReport> = {},
) {
  return reporter.call(communityRoutes.report, { body: { kind, targetId: target.id, reason: 'spam', ...fields } });
}

export function block(blocker: TestPerson, person: { id: string }) {
  return blocker.call(communityRoutes.block, { params: { id: person.id } });
}
