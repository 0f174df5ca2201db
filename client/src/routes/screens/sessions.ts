import type { Screens } from '../params';
import type { SessionParams } from '../params/sessions';

export const sessionScreens: Partial<Screens<SessionParams>> = {};
