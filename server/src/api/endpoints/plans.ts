import type { Endpoint } from '../endpoint';

export const planEndpoints: Endpoint[] = [];
