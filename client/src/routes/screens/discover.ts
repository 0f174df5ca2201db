import type { Screens } from '../params';
import type { DiscoverParams } from '../params/discover';

export const discoverScreens: Partial<Screens<DiscoverParams>> = {};
