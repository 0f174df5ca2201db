import type { Routes } from '../route';
import { pageOf } from '../schemas/common';
import { place, placesQuery } from '../schemas/places';

export const placeRoutes = {
  suggest: {
    method: 'GET',
    path: '/places',
    summary: 'Cities and postcodes that match what was typed',
    access: 'signedIn',
    query: placesQuery,
    reply: pageOf(place),
  },
} as const satisfies Routes;
