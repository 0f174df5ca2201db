import type { ImportedClient, ImportResult } from '@eightcount/contract/schemas/imports';
import type { Context } from '../../core/context';
import { listImportedEmails } from '../../queries/clients/grants';
import { grantImportedPasses, type ImportedPass } from '../clients/grants';
import { todayAt } from '../sessions/checks';
import { readClients, type ClientRow } from './reading/clients';
import { runImport, type ImportRequest } from './run';

function statusOf(
  { email, credits, validUntil }: ClientRow,
  knownEmails: Set<string>,
  today: string,
): ImportedClient['status'] {
  if (knownEmails.has(email)) return 'known';
  if (credits === 0 || validUntil === null) return 'used_up';
  return validUntil < today ? 'expired' : 'new';
}

export function importClients(context: Context, request: ImportRequest): Promise<ImportResult<ImportedClient>> {
  return runImport(context, request, async (tx, studio, t) => {
    const reading = readClients(request.file);
    const knownEmails = await listImportedEmails(tx.db, studio.id);
    const today = todayAt(tx, studio);
    const rows = reading.rows.map((row) => ({ ...row, status: statusOf(row, knownEmails, today) }));

    const pack = { kind: 'pack', name: t('packName') } as const;
    const membership = { kind: 'membership', name: t('membershipName') } as const;
    const passes = rows.flatMap(({ status, name, email, credits, validUntil }): ImportedPass[] => {
      if (status !== 'new' || validUntil === null) return [];
      return [{ ...(credits === null ? membership : pack), clientName: name, email, credits, endsOn: validUntil }];
    });

    await grantImportedPasses(tx, studio, passes);
    return { rows, problems: reading.problems };
  });
}
