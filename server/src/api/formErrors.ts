import { Refusal } from '../core/refusal';

/** The multipart parser's errors about its limits carry a status. Those without one mean that the form broke off. */
export function explainFormError(error: unknown): unknown {
  const isExplained = error instanceof Refusal || (error instanceof Error && 'statusCode' in error);
  return isExplained ? error : new Refusal('upload_interrupted');
}
