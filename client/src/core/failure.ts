import type { RefusalCode } from '@eightcount/contract/refusals';
import type { ErrorDetails } from '@eightcount/contract/schemas/common';
import i18n from 'i18next';

export type FailureCode =
  | RefusalCode
  | 'offline'
  | 'unreachable'
  | 'file_gone'
  | 'payment_declined'
  | 'payment_cancelled'
  | 'payment_timed_out'
  | 'unexpected';

/** Something that didn't work, for a reason that the app can put into words. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'unexpected';
}

/** True if the same request may succeed later. */
export function isPassing(error: unknown): boolean {
  return ['offline', 'unreachable', 'unavailable', 'server_error'].includes(failureCode(error));
}

/** True if nobody could say whether a payment went through. */
export function isUnanswered(error: unknown): boolean {
  return isPassing(error) || ['billing_unreachable', 'payment_timed_out'].includes(failureCode(error));
}

export function describeFailure(error: unknown): string {
  const replace = error instanceof Failure ? error.details : {};
  // A newer server may send a code that this version doesn't know.
  return i18n.t([failureCode(error), 'unexpected'], { ns: 'errors', replace });
}
