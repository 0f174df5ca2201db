import type { Screens } from '../params';
import type { StudioParams } from '../params/studios';

export const studioScreens: Partial<Screens<StudioParams>> = {};
