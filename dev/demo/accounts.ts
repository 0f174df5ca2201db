import { authRoutes } from '@eightcount/contract/routes/auth';
import { userRoutes } from '@eightcount/contract/routes/users';
import type { UserChanges } from '@eightcount/contract/schemas/users';
import { ApiClient } from '../apiClient';
import { newestCodeAmong } from '../routes';
import type { Mailbox } from '../server/mailbox';

export type Account = ApiClient & { id: string; email: string };

export const TIMEZONE = 'Europe/Berlin';
const IN_BERLIN = { city: 'Berlin', lat: 52.52437, lng: 13.41053, timezone: TIMEZONE };

/** Signs up as a person does: by a mailed code, then the first-run steps. */
export async function signUp(url: string, mailbox: Mailbox, email: string, profile: UserChanges): Promise<Account> {
  const visitor = new ApiClient(url);
  await visitor.call(authRoutes.requestCode, { body: { email } });
  const code = newestCodeAmong(mailbox.mailsTo(email));
  const { token, user } = await visitor.call(authRoutes.verifyCode, { body: { email, code } });

  const api = new ApiClient(url, token);
  await api.call(userRoutes.update, { body: { ...IN_BERLIN, acceptsTerms: true, ...profile } });
  return Object.assign(api, { id: user.id, email });
}
