import { communityRoutes } from '@eightcount/contract/routes/community';
import { addComment } from '../../controllers/community/addComment';
import { blockPerson, listBlockedPeople, unblockPerson } from '../../controllers/community/blocks';
import { listComments, listReplies, removeComment } from '../../controllers/community/comments';
import { closeCase, listReviewCases, upholdCase } from '../../controllers/community/moderation';
import { allowPosting, listStoppedAccounts } from '../../controllers/community/posting';
import { reportContent } from '../../controllers/community/reports';
import { endpoint } from '../endpoint';

export const communityEndpoints = [
  endpoint(communityRoutes.comments, (context, { userId, params, query }) =>
    listComments(context, userId, params.id, query),
  ),
  endpoint(communityRoutes.replies, (context, { userId, params, query }) =>
    listReplies(context, userId, params.id, query),
  ),
  endpoint(communityRoutes.addComment, (context, { userId, params, body }) =>
    addComment(context, userId, params.id, body),
  ),
  endpoint(communityRoutes.removeComment, (context, { userId, params }) => removeComment(context, userId, params.id)),
  endpoint(communityRoutes.report, (context, { userId, body }) => reportContent(context, userId, body)),
  endpoint(communityRoutes.blocks, (context, { userId, query }) => listBlockedPeople(context, userId, query)),
  endpoint(communityRoutes.block, (context, { userId, params }) => blockPerson(context, userId, params.id)),
  endpoint(communityRoutes.unblock, (context, { userId, params }) => unblockPerson(context, userId, params.id)),
  endpoint(communityRoutes.reviewQueue, (context, { query }) => listReviewCases(context, query)),
  endpoint(communityRoutes.dismiss, (context, { params }) => closeCase(context, params.id)),
  endpoint(communityRoutes.uphold, (context, { params, body }) => upholdCase(context, params.id, body)),
  endpoint(communityRoutes.stoppedAccounts, (context, { query }) => listStoppedAccounts(context, query)),
  endpoint(communityRoutes.allowPosting, (context, { params }) => allowPosting(context, params.id)),
];
