import type { Screens } from '../params';
import type { ClientParams } from '../params/clients';

export const clientScreens: Partial<Screens<ClientParams>> = {};
