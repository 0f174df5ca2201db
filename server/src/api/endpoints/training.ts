import type { Endpoint } from '../endpoint';

export const trainingEndpoints: Endpoint[] = [];
