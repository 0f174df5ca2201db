import type { Screens } from '../params';
import type { AccountParams } from '../params/account';

export const accountScreens: Partial<Screens<AccountParams>> = {};
