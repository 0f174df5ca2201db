import type { Screens } from '../params';
import type { DoorParams } from '../params/door';

export const doorScreens: Partial<Screens<DoorParams>> = {};
