import type { Routes } from '../route';
import { idParams } from '../schemas/common';
import { breakdowns, counts, newSection, sectionName, videoSection } from '../schemas/training';

export const trainingRefusals = {
  outside_video: 422,
  too_many_sections: 409,
} as const;

export const trainingRoutes = {
  breakdowns: {
    method: 'GET',
    path: '/videos/:id/breakdowns',
    summary: "The caller's sections and counts for a video, and those that its creator has published",
    access: 'signedIn',
    params: idParams,
    reply: breakdowns,
  },
  addSection: {
    method: 'POST',
    path: '/videos/:id/sections',
    summary: 'Names a part of a video, for the caller. A repeat gives the same section',
    access: 'signedIn',
    params: idParams,
    body: newSection,
    reply: videoSection,
  },
  renameSection: {
    method: 'PATCH',
    path: '/sections/:id',
    summary: "Renames one of the caller's sections",
    access: 'signedIn',
    params: idParams,
    body: sectionName,
    reply: videoSection,
  },
  removeSection: {
    method: 'DELETE',
    path: '/sections/:id',
    summary: "Deletes one of the caller's sections",
    access: 'signedIn',
    params: idParams,
  },
  setCounts: {
    method: 'PUT',
    path: '/videos/:id/counts',
    summary: "Sets a video's tempo and first count, for the caller",
    access: 'signedIn',
    params: idParams,
    body: counts,
  },
  removeCounts: {
    method: 'DELETE',
    path: '/videos/:id/counts',
    summary: "Forgets the caller's counts",
    access: 'signedIn',
    params: idParams,
  },
  publish: {
    method: 'PUT',
    path: '/videos/:id/published-breakdown',
    summary: "Shows the creator's sections and counts to everyone. For the creator alone",
    access: 'signedIn',
    params: idParams,
  },
  unpublish: {
    method: 'DELETE',
    path: '/videos/:id/published-breakdown',
    summary: "Makes the creator's sections and counts private again",
    access: 'signedIn',
    params: idParams,
  },
} as const satisfies Routes;
