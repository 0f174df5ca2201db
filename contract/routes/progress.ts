import type { Routes } from '../route';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { newPractice, noteFields, progressEntry, progressSummary } from '../schemas/progress';

export const progressRoutes = {
  summary: {
    method: 'GET',
    path: '/progress',
    summary: "The caller's streak, totals and classes a week",
    access: 'signedIn',
    reply: progressSummary,
  },
  timeline: {
    method: 'GET',
    path: '/progress/entries',
    summary: "The caller's classes, practice and notes, newest first",
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(progressEntry),
  },
  practise: {
    method: 'POST',
    path: '/progress/practice',
    summary: 'Records that a video was practised. The same id again adds nothing',
    access: 'signedIn',
    body: newPractice,
  },
  addNote: {
    method: 'POST',
    path: '/progress/notes',
    summary: 'Adds a note with a rating',
    access: 'signedIn',
    body: noteFields,
    reply: progressEntry,
  },
  editNote: {
    method: 'PUT',
    path: '/progress/notes/:id',
    summary: "Changes one of the caller's notes",
    access: 'signedIn',
    params: idParams,
    body: noteFields,
    reply: progressEntry,
  },
  deleteNote: {
    method: 'DELETE',
    path: '/progress/notes/:id',
    summary: "Deletes one of the caller's notes",
    access: 'signedIn',
    params: idParams,
  },
} as const satisfies Routes;
