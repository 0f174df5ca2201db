import type { Scene } from '../scene';

export const importScenes: Scene[] = [];
