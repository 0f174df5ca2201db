import type { ServiceInfo } from '@eightcount/contract/schemas/system';
import type { Context } from '../../core/context';
import { pingDatabase } from '../../queries/system/ping';

export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  await pingDatabase(db);
  return { status: 'ok' };
}

export function describeService({ billing, settings }: Context): ServiceInfo {
  return {
    takesPayments: billing !== null,
    operator: {
      name: settings.OPERATOR_NAME ?? null,
      email: settings.OPERATOR_EMAIL ?? null,
      address: settings.OPERATOR_ADDRESS ?? null,
    },
  };
}
