import type { Endpoint } from '../endpoint';

export const videoEndpoints: Endpoint[] = [];
