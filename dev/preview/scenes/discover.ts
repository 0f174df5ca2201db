import type { Scene } from '../scene';

export const discoverScenes: Scene[] = [];
