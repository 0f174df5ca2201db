import type { Endpoint } from '../endpoint';
import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { billingEndpoints } from './billing';
import { bookingEndpoints } from './bookings';
import { clientEndpoints } from './clients';
import { communityEndpoints } from './community';
import { discoverEndpoints } from './discover';
import { doorEndpoints } from './door';
import { importEndpoints } from './imports';
import { notificationEndpoints } from './notifications';
import { placeEndpoints } from './places';
import { planEndpoints } from './plans';
import { profileEndpoints } from './profiles';
import { progressEndpoints } from './progress';
import { reportEndpoints } from './reports';
import { sessionEndpoints } from './sessions';
import { studioEndpoints } from './studios';
import { systemEndpoints } from './system';
import { trainingEndpoints } from './training';
import { userEndpoints } from './users';
import { videoEndpoints } from './videos';

export const endpoints: Endpoint[] = [
  ...accountEndpoints,
  ...authEndpoints,
  ...billingEndpoints,
  ...bookingEndpoints,
  ...clientEndpoints,
  ...communityEndpoints,
  ...discoverEndpoints,
  ...doorEndpoints,
  ...importEndpoints,
  ...notificationEndpoints,
  ...placeEndpoints,
  ...planEndpoints,
  ...profileEndpoints,
  ...progressEndpoints,
  ...reportEndpoints,
  ...sessionEndpoints,
  ...studioEndpoints,
  ...systemEndpoints,
  ...trainingEndpoints,
  ...userEndpoints,
  ...videoEndpoints,
];
