import type { Screens } from '../params';
import type { CommunityParams } from '../params/community';

export const communityScreens: Partial<Screens<CommunityParams>> = {};
