import { IMPORT_UPLOAD, type ImportKind } from '@eightcount/contract/schemas/imports';
import { useState } from 'react';
import { Failure } from '../core/failure';
import { usePorts } from '../providers/ports';
import { sendImport, type ImportFile, type ImportOutcome } from '../services/imports';
import { useChange } from './serverData';

export type ReadFile = ImportFile & ImportOutcome;

interface Importing {
  /** The picked file, with what the server made of it. */
  file: ReadFile | null;
  isBusy: boolean;
  error: unknown;
  pick(kind: ImportKind): void;
  confirm(file: ImportFile): void;
  startOver(): void;
}

export function useImport(studioId: string): Importing {
  const { documents } = usePorts();
  const [file, setFile] = useState<ReadFile | null>(null);
  const step = useChange((take: () => Promise<ReadFile | null>) => take(), {
    showsOwnFailure: true,
    onSuccess: (read) => setFile(read),
  });

  async function upload(picked: ImportFile, query: { preview: boolean }): Promise<ReadFile> {
    return { ...picked, ...(await sendImport(studioId, picked, query)) };
  }

  async function pick(kind: ImportKind): Promise<ReadFile | null> {
    const picked = await documents.pick();
    if (!picked) return file;
    if (picked.sizeBytes > IMPORT_UPLOAD.maxBytes) throw new Failure('import_too_large');
    return upload({ kind, name: picked.name, bytes: await picked.read() }, { preview: true });
  }

  return {
    file,
    isBusy: step.isPending,
    error: step.error,
    pick: (kind) => step.mutate(() => pick(kind)),
    confirm: (previewed) => step.mutate(() => upload(previewed, { preview: false })),
    startOver() {
      step.reset();
      setFile(null);
    },
  };
}
