import type { Endpoint } from '../endpoint';

export const importEndpoints: Endpoint[] = [];
