import type { Endpoint } from '../endpoint';

export const placeEndpoints: Endpoint[] = [];
