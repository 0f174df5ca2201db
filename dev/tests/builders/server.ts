import { newestCodeAmong, testRoutes } from '../../routes';
import { aVisitor } from './people';

export const runJobs = () => aVisitor().call(testRoutes.runJobs);

export const setServerTime = (now: Date) => aVisitor().call(testRoutes.setClock, { body: { now: now.toISOString() } });

/** With no arguments, everything is up again. */
export const setOutages = (...down: ('billing' | 'push' | 'mail')[]) =>
  aVisitor().call(testRoutes.setOutages, { body: down });

export const mailsTo = (to: string) => aVisitor().call(testRoutes.mails, { query: { to } });

export async function newestCodeFor(email: string) {
  return newestCodeAmong(await mailsTo(email));
}
