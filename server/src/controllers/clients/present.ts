import type { Client, OfferedGrant, Visit, WaitingGrant } from '@eightcount/contract/schemas/clients';
import type { Context } from '../../core/context';
import { utcOffsetMin } from '../../core/time';
import type { ClientRow } from '../../queries/clients/clients';
import type { GrantDetails, GrantRow } from '../../queries/clients/grants';
import type { VisitCount, VisitRow } from '../../queries/clients/visits';
import type { PassDetails } from '../../queries/plans/details';
import { presentPass } from '../plans/present';
import { presentStudioSummary } from '../studios/present';
import { presentPerson } from '../users/present';

/** What one studio knows of a page of its clients. */
export interface ClientRecords {
  passes: PassDetails[];
  visits: VisitCount[];
}

export function presentClient(context: Context, row: ClientRow, records: ClientRecords): Client {
  const visits = records.visits.find((each) => each.userId === row.id);
  return {
    ...presentPerson(context, row),
    typedEmail: row.typedEmail,
    clientSince: row.createdAt.toISOString(),
    visitCount: visits?.visitCount ?? 0,
    lastVisitAt: visits?.lastVisitAt.toISOString() ?? null,
    passes: records.passes.filter((pass) => pass.userId === row.id).map(presentPass),
  };
}

export function presentVisit({ startsAt, timezone, ...visit }: VisitRow): Visit {
  return { ...visit, startsAt: startsAt.toISOString(), utcOffsetMin: utcOffsetMin(timezone, startsAt) };
}

export function presentWaitingGrant(row: GrantRow & { timezone: string }): WaitingGrant {
  const { id, email, clientName, kind, name, note, credits } = row;
  return {
    id,
    email,
    clientName,
    kind,
    name,
    note,
    credits,
    periodEnd: row.periodEnd.toISOString(),
    utcOffsetMin: utcOffsetMin(row.timezone, row.periodEnd),
    createdAt: row.createdAt.toISOString(),
  };
}

export function presentOfferedGrant(context: Context, row: GrantDetails): OfferedGrant {
  const studio = presentStudioSummary(context, { ...row, id: row.studioId, name: row.studioName });
  return { ...presentWaitingGrant(row), studio };
}
