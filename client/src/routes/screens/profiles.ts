import { AllSessionsScreen } from '../../screens/profiles/AllSessionsScreen';
import { AllVideosScreen } from '../../screens/profiles/AllVideosScreen';
import { FollowingScreen } from '../../screens/profiles/FollowingScreen';
import { StudioProfileScreen } from '../../screens/profiles/StudioProfileScreen';
import { TeacherProfileScreen } from '../../screens/profiles/TeacherProfileScreen';
import type { Screens } from '../params';
import type { ProfileParams } from '../params/profiles';

export const profileScreens: Screens<ProfileParams> = {
  TeacherProfile: TeacherProfileScreen,
  StudioProfile: StudioProfileScreen,
  AllSessions: AllSessionsScreen,
  AllVideos: AllVideosScreen,
  Following: FollowingScreen,
};
