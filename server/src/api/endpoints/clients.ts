import type { Endpoint } from '../endpoint';

export const clientEndpoints: Endpoint[] = [];
