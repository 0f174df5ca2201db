import { ATTENDEE_STATUSES } from '@eightcount/contract/rules/checkIn';
import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { RosterEntry } from '@eightcount/contract/schemas/door';

type Group = 'tickets' | 'paying' | 'waiting';

export type RosterLine =
  { kind: 'heading'; id: Group; count: number } | { kind: 'entry'; id: string; entry: RosterEntry; place: number };

export function ticketsIn(entries: RosterEntry[]): RosterEntry[] {
  return entries.filter((entry) => TICKET_STATUSES.includes(entry.status));
}

/** Those who get a message to the session. */
export function attendeesIn(entries: RosterEntry[]): RosterEntry[] {
  return entries.filter((entry) => ATTENDEE_STATUSES.includes(entry.status));
}

/** So that "zoe" finds Zoë. */
function plain(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function linesOf(group: Group, entries: RosterEntry[], search: string): RosterLine[] {
  const found = entries
    .map((entry, index) => ({ kind: 'entry' as const, id: entry.id, entry, place: index + 1 }))
    .filter(({ entry }) => plain(entry.dancer.displayName).includes(search));
  return found.length > 0 ? [{ kind: 'heading', id: group, count: entries.length }, ...found] : [];
}

/** Tickets stand together by name, checked in or not, so that no row moves from under a thumb. */
export function toRosterLines(entries: RosterEntry[], typed: string, locale: string): RosterLine[] {
  const collator = new Intl.Collator(locale);
  const search = plain(typed.trim());
  const tickets = ticketsIn(entries).sort((a, b) => collator.compare(a.dancer.displayName, b.dancer.displayName));
  const paying = entries.filter((entry) => entry.status === 'pending_payment');
  const waiting = entries.filter((entry) => entry.status === 'waitlisted');

  return [
    ...linesOf('tickets', tickets, search),
    ...linesOf('paying', paying, search),
    ...linesOf('waiting', waiting, search),
  ];
}
