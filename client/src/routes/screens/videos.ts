import type { Screens } from '../params';
import type { VideoParams } from '../params/videos';

export const videoScreens: Partial<Screens<VideoParams>> = {};
