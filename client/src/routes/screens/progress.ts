import type { Screens } from '../params';
import type { ProgressParams } from '../params/progress';

export const progressScreens: Partial<Screens<ProgressParams>> = {};
