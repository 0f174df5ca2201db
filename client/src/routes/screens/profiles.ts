import type { Screens } from '../params';
import type { ProfileParams } from '../params/profiles';

export const profileScreens: Partial<Screens<ProfileParams>> = {};
