import type { Routes } from '../route';
import { deletionPreview } from '../schemas/account';
import { user } from '../schemas/users';

export const accountRoutes = {
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary: "All of the caller's data, as one JSON file",
    access: 'signedIn',
  },
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What deleting the account would cancel, refund and remove',
    access: 'signedIn',
    reply: deletionPreview,
  },
  delete: {
    method: 'DELETE',
    path: '/me',
    summary: 'Deletes the account, and gives it as it last was',
    access: 'signedIn',
    reply: user,
  },
} as const satisfies Routes;
