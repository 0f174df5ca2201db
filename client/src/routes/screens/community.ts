import { BlockedPeopleScreen } from '../../screens/community/BlockedPeopleScreen';
import { CommentsScreen } from '../../screens/community/CommentsScreen';
import { RepliesScreen } from '../../screens/community/RepliesScreen';
import { ReportScreen } from '../../screens/community/ReportScreen';
import { ReviewCaseScreen } from '../../screens/community/ReviewCaseScreen';
import { ReviewQueueScreen } from '../../screens/community/ReviewQueueScreen';
import { StoppedAccountsScreen } from '../../screens/community/StoppedAccountsScreen';
import type { Screens } from '../params';
import type { CommunityParams } from '../params/community';

export const communityScreens: Screens<CommunityParams> = {
  Comments: CommentsScreen,
  Replies: RepliesScreen,
  Report: ReportScreen,
  BlockedPeople: BlockedPeopleScreen,
  ReviewQueue: ReviewQueueScreen,
  ReviewCase: ReviewCaseScreen,
  StoppedAccounts: StoppedAccountsScreen,
};
