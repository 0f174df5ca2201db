import type { Scene } from '../scene';

export const studioScenes: Scene[] = [];
