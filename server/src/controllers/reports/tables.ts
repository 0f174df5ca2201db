import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { toWallClock } from '../../core/time';
import type { Translate } from '../../locales';
import { listBookingLines, type BookingLine } from '../../queries/reports/bookings';
import { countBookingsByClient, listClientLines, type ClientLine } from '../../queries/reports/clients';
import { listLedger } from '../../queries/reports/ledger';
import { listHeldSessions } from '../../queries/reports/sessions';
import { tableOf, type Table } from './csv';
import type { ReportScope } from './scope';
import { groupBy, takingsOf } from './sums';

const MAX_BOOKINGS = 100_000;

interface ExportScope extends ReportScope {
  t: Translate;
}

/** On the studio's clock, as `2027-03-23 19:00`, which Excel reads as a time in every language. */
function timeAt({ studio }: ReportScope, at: Date | null | undefined): string | null {
  return at ? toWallClock(at, studio.timezone).replace('T', ' ') : null;
}

async function bookingsTable(
  { db }: Context,
  scope: ExportScope,
  isListed: (line: BookingLine) => boolean,
): Promise<Table> {
  const { t } = scope;
  const lines = await listBookingLines(db, scope.span, MAX_BOOKINGS + 1);
  if (lines.length > MAX_BOOKINGS) throw new Refusal('export_too_large');

  return tableOf(lines.filter(isListed), {
    start: (line) => timeAt(scope, line.startsAt),
    session: (line) => line.title,
    room: (line) => line.roomName,
    teacher: (line) => line.teacherName,
    client: (line) => line.clientName ?? t('deletedAccount'),
    status: (line) => t(`status.${line.status}`),
    paidBy: (line) => (line.status === 'waitlisted' ? null : t(`paidBy.${line.payMethod}`)),
    pass: (line) => line.passName,
    bookedAt: (line) => timeAt(scope, line.createdAt),
    checkedInAt: (line) => timeAt(scope, line.checkedInAt),
    clientId: (line) => line.clientId,
  });
}

export function rostersTable(context: Context, scope: ExportScope): Promise<Table> {
  return bookingsTable(context, scope, ({ status }) => status !== 'cancelled');
}

export function attendanceTable(context: Context, scope: ExportScope): Promise<Table> {
  return bookingsTable(context, scope, ({ status }) => ['attended', 'no_show', 'cancelled'].includes(status));
}

export async function paymentsTable({ db }: Context, scope: ExportScope): Promise<Table> {
  const { t } = scope;
  return tableOf(await listLedger(db, scope.span), {
    time: (line) => timeAt(scope, line.at),
    kind: (line) => t(`ledger.${line.kind}`),
    client: (line) => line.clientName ?? t('deletedAccount'),
    item: (line) => line.item,
    start: (line) => timeAt(scope, line.sessionStartsAt),
    paid: ({ paidCents, currency }) => ({ cents: paidCents, currency }),
    refunded: ({ refundedCents, currency }) => ({ cents: refundedCents, currency }),
    currency: (line) => line.currency,
    reference: (line) => line.providerRef,
    clientId: (line) => line.clientId,
  });
}

export async function teachingTable({ db }: Context, scope: ExportScope): Promise<Table> {
  const sessions = await listHeldSessions(db, scope.spanSoFar);
  sessions.sort((a, b) => (a.teacherName ?? '').localeCompare(b.teacherName ?? ''));

  return tableOf(sessions, {
    teacher: (session) => session.teacherName,
    start: (session) => timeAt(scope, session.startsAt),
    session: (session) => session.title,
    room: (session) => session.roomName,
    minutes: (session) => session.durationMin,
    capacity: (session) => session.capacity,
    booked: (session) => session.tickets,
    attended: (session) => session.attended,
    noShows: (session) => session.noShows,
    lateCancellations: (session) => session.lateCancellations,
  });
}

export async function clientsTable({ db, clock }: Context, scope: ExportScope): Promise<Table> {
  const { t, studio, span } = scope;
  const { currency } = studio;
  const counts = await countBookingsByClient(db, span);
  const ledgers = groupBy(await listLedger(db, span), (line) => line.clientId);

  // Deleted accounts share one nameless row, so that the columns add up to the other reports.
  const clients: Partial<ClientLine>[] = await listClientLines(db, studio.id, clock.now());
  if (counts.has(null) || ledgers.has(null)) clients.push({ name: t('deletedAccounts') });

  const rows = clients.map(({ id = null, ...client }) => ({
    id,
    ...client,
    ...counts.get(id),
    ...takingsOf(ledgers.get(id)),
  }));
  return tableOf(rows, {
    client: (row) => row.name,
    clientSince: (row) => timeAt(scope, row.clientSince),
    passes: (row) => row.passNames,
    creditsLeft: (row) => (row.isUnlimited ? t('unlimited') : row.creditsLeft),
    attended: (row) => row.attended ?? 0,
    noShows: (row) => row.noShows ?? 0,
    lateCancellations: (row) => row.lateCancellations ?? 0,
    paid: (row) => ({ cents: row.paidCents, currency }),
    refunded: (row) => ({ cents: row.refundedCents, currency }),
    currency: () => currency,
    clientId: (row) => row.id,
  });
}
