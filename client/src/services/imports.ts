import { importRoutes } from '@eightcount/contract/routes/imports';
import type { ImportedClass, ImportedClient, ImportKind, ImportResult } from '@eightcount/contract/schemas/imports';
import { send } from './api';

export interface ImportFile {
  kind: ImportKind;
  name: string;
  bytes: ArrayBuffer;
}

export type ImportOutcome = ImportResult<ImportedClass | ImportedClient>;

export function sendImport(
  studioId: string,
  { kind, bytes }: ImportFile,
  query: { preview: boolean },
): Promise<ImportOutcome> {
  return send(importRoutes[kind], { params: { id: studioId }, query, body: bytes });
}
