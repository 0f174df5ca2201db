import { CalendarSlotScreen } from '../../screens/discover/CalendarSlotScreen';
import { SearchScreen } from '../../screens/discover/SearchScreen';
import { SessionScreen } from '../../screens/discover/SessionScreen';
import type { Screens } from '../params';
import type { DiscoverParams } from '../params/discover';

export const discoverScreens: Screens<DiscoverParams> = {
  Session: SessionScreen,
  Search: SearchScreen,
  CalendarSlot: CalendarSlotScreen,
};
