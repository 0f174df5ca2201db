import { DashboardScreen } from '../../screens/studios/DashboardScreen';
import { EditStudioScreen } from '../../screens/studios/EditStudioScreen';
import { InviteTeacherScreen } from '../../screens/studios/InviteTeacherScreen';
import { NewStudioScreen } from '../../screens/studios/NewStudioScreen';
import { RoomScreen } from '../../screens/studios/RoomScreen';
import { RoomsScreen } from '../../screens/studios/RoomsScreen';
import { StudioDetailsScreen } from '../../screens/studios/StudioDetailsScreen';
import { TeachersScreen } from '../../screens/studios/TeachersScreen';
import { TeachingScreen } from '../../screens/studios/TeachingScreen';
import { TeachingStudiosScreen } from '../../screens/studios/TeachingStudiosScreen';
import type { Screens } from '../params';
import type { StudioParams } from '../params/studios';

export const studioScreens: Screens<StudioParams> = {
  Dashboard: DashboardScreen,
  EditStudio: EditStudioScreen,
  InviteTeacher: InviteTeacherScreen,
  NewStudio: NewStudioScreen,
  Room: RoomScreen,
  Rooms: RoomsScreen,
  StudioDetails: StudioDetailsScreen,
  Teachers: TeachersScreen,
  Teaching: TeachingScreen,
  TeachingStudios: TeachingStudiosScreen,
};
