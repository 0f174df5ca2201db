import type { Scene } from '../scene';

export const doorScenes: Scene[] = [];
