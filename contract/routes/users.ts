import type { Routes } from '../route';
import { pageOf } from '../schemas/common';
import { style } from '../schemas/styles';
import { PICTURE_UPLOAD } from '../schemas/system';
import { user, userChanges } from '../schemas/users';

export const userRoutes = {
  me: { method: 'GET', path: '/me', summary: 'The signed-in account', access: 'signedIn', reply: user },
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Changes the account',
    access: 'signedIn',
    body: userChanges,
    reply: user,
  },
  setPicture: {
    method: 'POST',
    path: '/me/picture',
    summary: 'Replaces the profile picture',
    access: 'signedIn',
    upload: PICTURE_UPLOAD,
    reply: user,
  },
  removePicture: {
    method: 'DELETE',
    path: '/me/picture',
    summary: 'Removes the profile picture',
    access: 'signedIn',
    reply: user,
  },
  styles: { method: 'GET', path: '/styles', summary: 'All dance styles', access: 'public', reply: pageOf(style) },
} as const satisfies Routes;
