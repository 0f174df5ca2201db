import { failureCode, isPassing } from '../core/failure';
import type { Files } from '../ports/files';
import { MAX_RETRIES, setTransfer, type Draft } from '../stores/uploads';
import { uploadFile } from './api';
import { videoService } from './videos';

const RETRY_STEP_MS = 1000;

function fieldsOf({ id, trim, studioId, details }: Draft): Record<string, string> {
  return {
    uploadId: id,
    caption: details.caption,
    styleIds: details.styleIds.join(','),
    sessionId: details.linkedSession?.id ?? '',
    studioId: studioId ?? '',
    trimStartSec: trim.startSec.toFixed(3),
    trimEndSec: trim.endSec.toFixed(3),
  };
}

const isWorthRetrying = (error: unknown): boolean => isPassing(error) || failureCode(error) === 'upload_interrupted';

/** Gives false if the user cancelled. */
export async function uploadWithRetries(files: Files, draft: Draft): Promise<boolean> {
  const controller = new AbortController();
  const { signal } = controller;

  function cancel(): void {
    controller.abort();
    setTransfer(draft.id, undefined);
  }

  for (let retries = 0; !signal.aborted; retries++) {
    const onProgress = (fraction: number): void => {
      if (signal.aborted) return;
      setTransfer(draft.id, { state: 'running', percent: Math.floor(fraction * 100), retries, cancel });
    };

    try {
      onProgress(0);
      const upload = { uri: draft.file.uri, fields: fieldsOf(draft), onProgress, signal };
      await uploadFile(files, videoService.upload.route, upload);
      return true;
    } catch (error) {
      if (signal.aborted) break;
      if (retries === MAX_RETRIES || !isWorthRetrying(error)) throw error;
      await new Promise((resume) => setTimeout(resume, (retries + 1) * RETRY_STEP_MS));
    }
  }
  return false;
}
