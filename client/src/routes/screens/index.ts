import { PrivacyScreen, TermsScreen } from '../../screens/account/textScreens';
import { CodeScreen } from '../../screens/auth/CodeScreen';
import { FirstRunScreen } from '../../screens/auth/FirstRunScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { Tabs } from '../Tabs';
import { accountScreens } from './account';
import { bookingScreens } from './bookings';
import { clientScreens } from './clients';
import { communityScreens } from './community';
import { discoverScreens } from './discover';
import { doorScreens } from './door';
import { importScreens } from './imports';
import { notificationScreens } from './notifications';
import { planScreens } from './plans';
import { profileScreens } from './profiles';
import { progressScreens } from './progress';
import { reportScreens } from './reports';
import { sessionScreens } from './sessions';
import { studioScreens } from './studios';
import { trainingScreens } from './training';
import { videoScreens } from './videos';

export const SIGNED_OUT_SCREENS = { Welcome: WelcomeScreen, Code: CodeScreen };

export const FIRST_RUN_SCREENS = { FirstRun: FirstRunScreen, Terms: TermsScreen, Privacy: PrivacyScreen };

export const SIGNED_IN_SCREENS = {
  Tabs,
  ...accountScreens,
  ...bookingScreens,
  ...clientScreens,
  ...communityScreens,
  ...discoverScreens,
  ...doorScreens,
  ...importScreens,
  ...notificationScreens,
  ...planScreens,
  ...profileScreens,
  ...progressScreens,
  ...reportScreens,
  ...sessionScreens,
  ...studioScreens,
  ...trainingScreens,
  ...videoScreens,
};
