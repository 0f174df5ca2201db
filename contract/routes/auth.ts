import type { Routes } from '../route';
import { codeAttempt, codeRequest, signIn } from '../schemas/auth';

export const authRefusals = {
  code_wrong: 400,
  code_expired: 400,
  code_too_soon: 429,
  code_limit_reached: 429,
  mail_unavailable: 503,
} as const;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mails a sign-in code',
    access: 'public',
    body: codeRequest,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trades a code for a token, and makes the account if it is new',
    access: 'public',
    body: codeAttempt,
    reply: signIn,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/token',
    summary: 'Signs this phone out',
    access: 'signedIn',
  },
  signOutEverywhere: {
    method: 'DELETE',
    path: '/auth/tokens',
    summary: 'Signs every phone out',
    access: 'signedIn',
  },
} as const satisfies Routes;
