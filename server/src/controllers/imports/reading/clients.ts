import { newGrant } from '@eightcount/contract/schemas/clients';
import { MAX_IMPORT_ROWS, type ImportedClient } from '@eightcount/contract/schemas/imports';
import { MAX_CREDITS } from '@eightcount/contract/schemas/plans';
import { z } from 'zod';
import { readCredits, readText } from './cells';
import { dateReader } from './dates';
import { cell, readRows, withoutRepeats, type Reading } from './rows';
import { columnOf, readTable } from './table';

export type ClientRow = Omit<ImportedClient, 'status'>;

const COLUMNS = {
  firstName: 'First name, Vorname',
  lastName: 'Last name, Nachname, Surname',
  name: 'Name, Full name, Client name, Client, Customer, Kunde, Kund:in',
  email: 'Email, Email address, E-Mail-Adresse, Mail',
  credits: 'Credits left, Remaining credits, Credits remaining, Restguthaben, Credits, Guthaben, Einheiten',
  validUntil: 'Valid until, Gültig bis, Expires, Expiry, Expiry date, Expiration date, Ablaufdatum',
};

/** Beside a column for one part of the name, "Name" holds the other part, or the whole. */
function wholeName({ firstName, lastName, name }: Record<keyof typeof COLUMNS, string>): string {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  const lacks = (part: string): boolean => !` ${name} `.includes(` ${part} `);
  return [lacks(firstName) && firstName, name, lacks(lastName) && lastName].filter(Boolean).join(' ');
}

export function readClients(file: Buffer): Reading<ClientRow> {
  const table = readTable(file, COLUMNS, MAX_IMPORT_ROWS.clients);
  table.headings.name ??= table.headings.lastName ?? table.headings.firstName;
  for (const { cells } of table.rows) cells.name = wholeName(cells);

  const readDate = dateReader(columnOf(table, 'validUntil'));
  const schema = z
    .object({
      name: cell(readText, newGrant.shape.clientName),
      email: cell(readText, newGrant.shape.email),
      credits: cell(readCredits, z.int().min(0).max(MAX_CREDITS).nullable()),
      validUntil: cell((text) => (text ? readDate(text) : null)),
    })
    .refine(({ credits, validUntil }) => validUntil !== null || credits === 0, {
      path: ['validUntil'],
      when: () => true,
    });

  return withoutRepeats(
    readRows(table, ['name', 'email', 'credits', 'validUntil'], schema),
    'client_twice',
    (row) => row.email,
  );
}
