import type { Context } from './context';
import { isSameSecret, keyedHash } from './secrets';

const HALF_DAY_SEC = 12 * 60 * 60;

function signatureOf({ settings }: Context, key: string, expires: number): string {
  return keyedHash(settings.APP_SECRET, 'media', `${key}:${expires}`);
}

/** Phones cache by the whole URL, so a link stays the same for half a day, and works for another half. */
export function mediaUrl(context: Context, key: string): string;
export function mediaUrl(context: Context, key: string | null): string | null;
export function mediaUrl(context: Context, key: string | null): string | null {
  if (key === null) return null;

  const period = Math.floor(context.clock.now().getTime() / 1000 / HALF_DAY_SEC);
  const expires = (period + 2) * HALF_DAY_SEC;
  return `${context.settings.PUBLIC_URL}/media/${key}?expires=${expires}&signature=${signatureOf(context, key, expires)}`;
}

export interface MediaLink {
  key: string;
  expires: number;
  signature: string;
}

export function isValidMediaLink(context: Context, { key, expires, signature }: MediaLink): boolean {
  return expires * 1000 > context.clock.now().getTime() && isSameSecret(signature, signatureOf(context, key, expires));
}
