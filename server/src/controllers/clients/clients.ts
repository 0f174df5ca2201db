import type { Client, ClientsQuery, Visit } from '@eightcount/contract/schemas/clients';
import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound } from '../../core/refusal';
import { findClient, searchClients, type ClientRow } from '../../queries/clients/clients';
import { countVisits, listBookingsAt } from '../../queries/clients/visits';
import { listCurrentPassesAt } from '../../queries/plans/details';
import { presentClient, presentVisit, type ClientRecords } from './present';

async function loadRecords({ db }: Context, studioId: string, clients: ClientRow[]): Promise<ClientRecords> {
  const userIds = clients.map((client) => client.id);
  return { passes: await listCurrentPassesAt(db, studioId, userIds), visits: await countVisits(db, studioId, userIds) };
}

export async function requireClient({ db }: Context, studioId: string, userId: string): Promise<ClientRow> {
  return orNotFound(await findClient(db, studioId, userId));
}

export async function getClient(context: Context, studioId: string, userId: string): Promise<Client> {
  const client = await requireClient(context, studioId, userId);
  return presentClient(context, client, await loadRecords(context, studioId, [client]));
}

export async function listClients(
  context: Context,
  studioId: string,
  { q, cursor, limit }: ClientsQuery,
): Promise<Page<Client>> {
  const clients = await searchClients(context.db, studioId, { q, after: readCursor(cursor), limit: limit + 1 });
  const records = await loadRecords(context, studioId, clients);
  return toPage(
    clients,
    limit,
    (client) => client.createdAt,
    (client) => presentClient(context, client, records),
  );
}

export async function listVisits(
  context: Context,
  studioId: string,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Visit>> {
  await requireClient(context, studioId, userId);
  const visits = await listBookingsAt(context.db, studioId, userId, { after: readCursor(cursor), limit: limit + 1 });
  return toPage(visits, limit, (visit) => visit.startsAt, presentVisit);
}
