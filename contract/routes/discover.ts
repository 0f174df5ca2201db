import type { Routes } from '../route';
import { pageOf } from '../schemas/common';
import {
  calendarDay,
  calendarEntry,
  monthQuery,
  nearbySession,
  nearbySessionsQuery,
  nearbyStudio,
  nearbyStudiosQuery,
  searchQuery,
  searchResult,
  weekQuery,
} from '../schemas/discover';

export const discoverRoutes = {
  sessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'Upcoming public sessions around a point, by start time',
    access: 'signedIn',
    query: nearbySessionsQuery,
    reply: pageOf(nearbySession),
  },
  studios: {
    method: 'GET',
    path: '/studios',
    summary: 'The nearest studios around a point. With filters, only those that have such a session',
    access: 'signedIn',
    query: nearbyStudiosQuery,
    reply: pageOf(nearbyStudio),
  },
  month: {
    method: 'GET',
    path: '/calendar/month',
    summary: "Counts a city's upcoming public sessions, for each day of a month that has any",
    access: 'signedIn',
    query: monthQuery,
    reply: pageOf(calendarDay),
  },
  week: {
    method: 'GET',
    path: '/calendar/week',
    summary: "A city's upcoming public sessions in one week, in brief",
    access: 'signedIn',
    query: weekQuery,
    reply: pageOf(calendarEntry),
  },
  search: {
    method: 'GET',
    path: '/search',
    summary: "Teachers, studios and sessions by name. Those near the point, or else the caller's city, come first",
    access: 'signedIn',
    query: searchQuery,
    reply: pageOf(searchResult),
  },
} as const satisfies Routes;
