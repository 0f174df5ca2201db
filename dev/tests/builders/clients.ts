import { clientRoutes } from '@eightcount/contract/routes/clients';
import type { ClientsQuery, NewClientPass, NewGrant } from '@eightcount/contract/schemas/clients';
import type { TestPerson } from './people';
import { wallClockIn, type TestStudio } from './studios';

/** Unless told otherwise: 3 credits for 60 days. */
function giftAt(studio: TestStudio) {
  const endsOn = wallClockIn(60 * 24, studio.timezone).slice(0, 10);
  return { kind: 'pack', name: 'Welcome pack', credits: 3, endsOn, reason: 'Paid in cash' } as const;
}

export function grantToAddress(studio: TestStudio, email: string, fields: Partial<NewGrant> = {}) {
  return studio.owner.call(clientRoutes.grantToAddress, {
    params: { id: studio.id },
    body: { ...giftAt(studio), email, clientName: 'Ana from Tuesdays', ...fields },
  });
}

export function grantToClient(studio: TestStudio, client: { id: string }, fields: Partial<NewClientPass> = {}) {
  return studio.owner.call(clientRoutes.grantToClient, {
    params: { id: studio.id, userId: client.id },
    body: { ...giftAt(studio), ...fields },
  });
}

export function acceptGrant(dancer: TestPerson, grant: { id: string }) {
  return dancer.call(clientRoutes.acceptGrant, { params: { id: grant.id } });
}

export function adjustCredits(studio: TestStudio, pass: { id: string }, delta: number, reason = 'Goodwill') {
  return studio.owner.call(clientRoutes.adjustCredits, {
    params: { id: studio.id, passId: pass.id },
    body: { delta, reason },
  });
}

export function clientsOf(studio: TestStudio, query: Partial<ClientsQuery> = {}) {
  return studio.owner.call(clientRoutes.list, { params: { id: studio.id }, query });
}
