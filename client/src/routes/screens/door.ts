import { MessageScreen } from '../../screens/door/MessageScreen';
import { RosterScreen } from '../../screens/door/RosterScreen';
import { ScanScreen } from '../../screens/door/ScanScreen';
import { WalkInScreen } from '../../screens/door/WalkInScreen';
import type { Screens } from '../params';
import type { DoorParams } from '../params/door';

export const doorScreens: Screens<DoorParams> = {
  Roster: RosterScreen,
  Scan: ScanScreen,
  WalkIn: WalkInScreen,
  MessageAttendees: MessageScreen,
};
