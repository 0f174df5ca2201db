import type { Endpoint } from '../endpoint';

export const doorEndpoints: Endpoint[] = [];
