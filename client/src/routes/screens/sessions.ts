import { CancelSessionScreen } from '../../screens/sessions/CancelSessionScreen';
import { ClosuresScreen } from '../../screens/sessions/ClosuresScreen';
import { EditSessionScreen } from '../../screens/sessions/EditSessionScreen';
import { ManageSessionScreen } from '../../screens/sessions/ManageSessionScreen';
import { NewClosureScreen } from '../../screens/sessions/NewClosureScreen';
import { NewSessionScreen } from '../../screens/sessions/NewSessionScreen';
import { ScheduleScreen } from '../../screens/sessions/ScheduleScreen';
import { SeriesEndScreen } from '../../screens/sessions/SeriesEndScreen';
import type { Screens } from '../params';
import type { SessionParams } from '../params/sessions';

export const sessionScreens: Screens<SessionParams> = {
  CancelSession: CancelSessionScreen,
  Closures: ClosuresScreen,
  EditSession: EditSessionScreen,
  ManageSession: ManageSessionScreen,
  NewClosure: NewClosureScreen,
  NewSession: NewSessionScreen,
  Schedule: ScheduleScreen,
  SeriesEnd: SeriesEndScreen,
};
