import type { Endpoint } from '../endpoint';

export const progressEndpoints: Endpoint[] = [];
