import type { Scene } from '../scene';
import { accountScenes } from './account';
import { authScenes } from './auth';
import { bookingScenes } from './bookings';
import { communityScenes } from './community';
import { discoverScenes } from './discover';
import { doorScenes } from './door';
import { importScenes } from './imports';
import { planScenes } from './plans';
import { studioScenes } from './studios';
import { trainingScenes } from './training';
import { videoScenes } from './videos';

export const SCENES: Record<string, Scene[]> = {
  auth: authScenes,
  account: accountScenes,
  bookings: bookingScenes,
  community: communityScenes,
  discover: discoverScenes,
  door: doorScenes,
  imports: importScenes,
  plans: planScenes,
  studios: studioScenes,
  training: trainingScenes,
  videos: videoScenes,
};
