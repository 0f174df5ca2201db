import type { Routes } from '../route';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { dateRange, exportParams, exportQuery, insights, videoFigures } from '../schemas/reports';

export const reportRefusals = {
  range_reversed: 422,
  range_too_long: 422,
  export_too_large: 422,
} as const;

export const reportRoutes = {
  exportCsv: {
    method: 'GET',
    path: '/studios/:id/exports/:kind',
    summary: "A CSV file for a range of dates, in the caller's language",
    access: 'studioOwner',
    params: exportParams,
    query: exportQuery,
  },
  insights: {
    method: 'GET',
    path: '/studios/:id/insights',
    summary: 'Takings, turnout, and new and returning dancers, for a range of dates',
    access: 'studioOwner',
    params: idParams,
    query: dateRange,
    reply: insights,
  },
  studioVideos: {
    method: 'GET',
    path: '/studios/:id/video-insights',
    summary: "What came of each video in the studio's name or linked to its sessions, newest first",
    access: 'studioOwner',
    params: idParams,
    query: pageQuery,
    reply: pageOf(videoFigures),
  },
  ownVideos: {
    method: 'GET',
    path: '/me/video-insights',
    summary: "What came of each of the caller's videos, newest first",
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(videoFigures),
  },
} as const satisfies Routes;
